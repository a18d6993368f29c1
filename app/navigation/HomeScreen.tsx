import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountScreen } from '@/app/account/AccountScreen';
import { LearnScreen } from '@/app/learn/LearnScreen';
import { OnboardingGate } from '@/app/onboarding/OnboardingGate';
import { RideScreen } from '@/app/ride/RideScreen';
import { SellScreen } from '@/app/sell/SellScreen';
import { ShopScreen } from '@/app/shop/ShopScreen';
import { Icon } from '@/components/Icon';
import { fontFamilies } from '@/constants/fonts';
import type { IconName } from '@/constants/icons';
import { colors, radii, spacing } from '@/constants/theme';

const TAB_BAR_HEIGHT = 64;

export const TAB_PATHS = { Shop: 'shop', Sell: 'sell', Learn: 'learn', Ride: 'ride', Account: 'account' } as const;

export type TabParamList = Record<keyof typeof TAB_PATHS, undefined>;

const TABS: { name: keyof TabParamList; icon: IconName; component: ComponentType }[] = [
  { name: 'Shop', icon: 'motorbike', component: ShopScreen },
  { name: 'Sell', icon: 'tag-outline', component: SellScreen },
  { name: 'Learn', icon: 'book-open-variant-outline', component: LearnScreen },
  { name: 'Ride', icon: 'map-outline', component: RideScreen },
  { name: 'Account', icon: 'account-outline', component: AccountScreen },
];

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <OnboardingGate>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.text,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelPosition: 'below-icon',
          // The bar has a fixed height, which enlarged labels would overflow.
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarIconStyle: styles.iconFrame,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
        }}
      >
        {TABS.map(({ name, icon, component }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <View style={[styles.iconFrame, focused && styles.focusedIconFrame]}>
                  <Icon name={icon} color={focused ? 'text' : 'textSecondary'} />
                </View>
              ),
            }}
          />
        ))}
      </Tabs.Navigator>
    </OnboardingGate>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal', fontSize: 11, lineHeight: 16, marginTop: 2 },
  iconFrame: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  focusedIconFrame: { backgroundColor: colors.primary },
});
