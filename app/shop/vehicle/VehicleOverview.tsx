import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetStorePolicyQuery, type VehicleDetail, type VehicleSummary } from '@/api/generated/endpoints';
import { Columns } from '@/components/Columns';
import { Icon } from '@/components/Icon';
import { InfoRow } from '@/components/InfoRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getIdentifierKind } from '@/components/vehicle/vehicleSchemas';
import { VEHICLE_TYPE_ICONS } from '@/components/vehicle/vehicleTypes';
import type { IconName } from '@/constants/icons';
import { colors, radii, spacing } from '@/constants/theme';
import {
  describeCondition,
  formatCondition,
  formatVehicleTitle,
  formatVehicleUsage,
  usesEngineHours,
} from '@/utils/vehicles';

import { PriceDropChip } from '../PriceDropChip';

type Props = { vehicle: VehicleSummary; detail: VehicleDetail | undefined; error: unknown; onRetry: () => void };

export function VehicleOverview({ vehicle, detail, error, onRetry }: Props) {
  const { t } = useTranslation();
  const { data: policy } = useGetStorePolicyQuery();
  const usage = formatVehicleUsage(vehicle);
  const isMeteredInHours = usesEngineHours(vehicle);

  const notesPlaceholder = error ? (
    <ErrorNotice error={error} onRetry={onRetry} />
  ) : (
    <Skeleton>
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );

  return (
    <Stack gap="lg" style={styles.sheet}>
      <Stack gap="xs">
        <Text variant="screenTitle" role="heading">
          {formatVehicleTitle(vehicle)}
        </Text>
        <Row isWrapping style={styles.identifier}>
          <Text variant="secondary" color="textSecondary" selectable>
            {detail
              ? `${t(`vehicle.identifier.${getIdentifierKind(detail.type, detail.vin_format)}`)} ${detail.vin}`
              : ' '}
          </Text>
          <PriceDropChip vehicle={vehicle} />
        </Row>
      </Stack>
      {vehicle.status !== 'listed' && (
        <Notice tone="primary" message={t(`shop.unavailable.${vehicle.status}.message`)} />
      )}
      <Columns>
        {usage && (
          <SpecTile
            icon="speedometer"
            value={usage}
            label={t(isMeteredInHours ? 'vehicle.fields.engineHours' : 'vehicle.fields.mileage')}
          />
        )}
        <SpecTile
          icon="star-outline"
          value={formatCondition(vehicle.condition)}
          label={t('vehicle.fields.condition')}
        />
        {detail?.title_status ? (
          <SpecTile
            icon="certificate-outline"
            value={t(`shop.titleStatus.${detail.title_status}.label`)}
            label={t('shop.titleStatus.label')}
          />
        ) : (
          <SpecTile
            icon={VEHICLE_TYPE_ICONS[vehicle.type]}
            value={t(`vehicle.type.${vehicle.type}.singular`)}
            label={t('vehicle.fields.type')}
          />
        )}
      </Columns>
      <Stack>
        <InfoRow
          icon="tag-outline"
          title={t('shop.vehicle.appPrice')}
          description={t('shop.vehicle.appPriceDescription')}
        />
        <InfoRow
          icon="truck-outline"
          title={t('shop.vehicle.delivery')}
          description={t('shop.vehicle.deliveryDescription')}
        />
        {policy && (
          <InfoRow
            icon="shield-check-outline"
            title={t('shop.vehicle.guarantee', { days: policy.guarantee_days })}
            description={
              isMeteredInHours
                ? t('shop.vehicle.guaranteeHours', { hours: policy.guarantee_engine_hours })
                : t('shop.vehicle.guaranteeMiles', { miles: policy.guarantee_miles })
            }
          />
        )}
      </Stack>
      <Stack gap="xs">
        <Text variant="sectionTitle" role="heading">
          {t('vehicle.fields.description')}
        </Text>
        {detail ? (
          <Text color="textSecondary">{detail.description || describeCondition(detail.condition)}</Text>
        ) : (
          notesPlaceholder
        )}
      </Stack>
    </Stack>
  );
}

function SpecTile({ icon, value, label }: { icon: IconName; value: string; label: string }) {
  return (
    <View accessible style={styles.specTile}>
      <Icon name={icon} color="primaryText" />
      <Text variant="bodyStrong" align="center">
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: -radii.header,
    padding: spacing.lg,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.surface,
  },
  identifier: { justifyContent: 'space-between' },

  specTile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
});
