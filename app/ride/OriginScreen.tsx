import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { RowsSkeleton } from '@/components/Skeleton';
import { TabScreen } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { OriginFields } from './OriginFields';
import { useZipOriginForm } from './useZipOriginForm';

/** The Ride tab until it has an origin. */
export function OriginScreen({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const zipForm = useZipOriginForm();
  return (
    <TabScreen title={t('ride.title')} isScrollable={false}>
      <KeyboardAwareScrollView
        // The search button is under the field, and a numeric keypad has no return key on iOS.
        bottomOffset={sizes.button + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {isLoading ? (
          <RowsSkeleton />
        ) : (
          <>
            <View style={styles.introduction}>
              {!isShortWindow && <IconCircle icon="map-marker-radius-outline" size={120} />}
              <Text variant="sectionTitle" align="center" role="heading">
                {t('ride.origin.title')}
              </Text>
              <Text color="textSecondary" align="center">
                {t('ride.origin.message')}
              </Text>
            </View>
            <Card style={styles.form}>
              <OriginFields zipForm={zipForm} />
              <Button label={t('ride.origin.searchZip')} onPress={zipForm.submitZip} />
            </Card>
          </>
        )}
      </KeyboardAwareScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  introduction: { alignItems: 'center', gap: spacing.sm },
  form: { gap: spacing.lg },
});
