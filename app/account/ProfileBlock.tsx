import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfileDetail } from '@/api/generated/endpoints';
import { IconButton } from '@/components/IconButton';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

const AVATAR_SIZE = 64;

function formatInitials(name: string): string {
  const words = name.split(' ').slice(0, 2);
  // Destructuring takes a whole code point, where an index would split a surrogate pair.
  return words.map(([initial]) => initial?.toUpperCase()).join('');
}

export function ProfileBlock({ profile: { name, email } }: { profile: ProfileDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md" style={styles.block}>
      {!hasLargeText && (
        <View aria-hidden style={styles.avatar}>
          <Text variant="price" maxFontSizeMultiplier={1.2}>
            {formatInitials(name || email)}
          </Text>
        </View>
      )}
      <Stack gap="none" isFlexible>
        <Text variant="sectionTitle" numberOfLines={2}>
          {name || t('account.profile.defaultName')}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </Stack>
      <IconButton
        icon="pencil-outline"
        label={t('account.profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Row>
  );
}

export function ProfileSkeleton() {
  const hasLargeText = useHasLargeText();
  return (
    <Skeleton>
      <Row gap="md" style={styles.block}>
        {!hasLargeText && <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />}
        <Stack gap="sm" isFlexible>
          <SkeletonBlock width="50%" />
          <SkeletonBlock width="70%" height={12} />
        </Stack>
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: spacing.sm },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
