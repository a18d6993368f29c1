import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { VehicleSummary } from '@/api/generated/endpoints';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { cardShadow, colors, spacing } from '@/constants/theme';
import { useSharing } from '@/hooks/useSharing';
import { formatVehicleTitle } from '@/utils/vehicles';

import { SaveButton } from '../SaveButton';

type Props = { vehicle: VehicleSummary; isOpaque: boolean };

/** Floats over the photos, and becomes a title bar once they have scrolled away. */
export function VehicleHeader({ vehicle, isOpaque }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { shareLink } = useSharing();
  const fill = isOpaque ? 'background' : 'surface';

  return (
    <View style={styles.header}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <Row style={[styles.row, isOpaque && styles.opaqueRow]}>
        <IconButton icon="chevron-left" label={t('common.back')} fill={fill} onPress={navigation.goBack} />
        <Text variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
          {isOpaque && `${vehicle.year} ${vehicle.model}`}
        </Text>
        <IconButton
          icon="share-variant-outline"
          label={t('common.share')}
          fill={fill}
          onPress={() => shareLink(formatVehicleTitle(vehicle), `vehicles/${vehicle.id}`)}
        />
        <SaveButton vehicle={vehicle} fill={fill} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  statusBar: { backgroundColor: colors.surface },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, pointerEvents: 'box-none' },
  opaqueRow: { backgroundColor: colors.surface, boxShadow: cardShadow },
  title: { flex: 1 },
});
