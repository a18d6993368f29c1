import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OfferKind } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export const KIND_ICONS = { sell: 'cash-fast', trade: 'swap-horizontal' } as const;

export function KindTile({ kind, onPress }: { kind: OfferKind; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={styles.circle}>
        <Icon name={KIND_ICONS[kind]} size={24} />
      </View>
      <Text variant="sectionTitle">{t(`sell.kind.${kind}.verb`)}</Text>
      <Text variant="secondary" color="textSecondary">
        {t(`sell.kind.${kind}.description`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
