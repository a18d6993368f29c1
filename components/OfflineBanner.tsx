import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Row style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="primary" />
      <Text variant="secondary" color="textInverse" aria-live="polite" style={styles.message}>
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
  },
  message: { flex: 1 },
});
