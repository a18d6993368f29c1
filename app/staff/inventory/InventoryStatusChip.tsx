import { useTranslation } from 'react-i18next';

import type { VehicleStatus } from '@/api/generated/endpoints';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/constants/theme';

const STATUS_TONES: Record<VehicleStatus, Tone> = {
  listed: 'success',
  draft: 'info',
  reserved: 'primary',
  sold: 'neutral',
  archived: 'neutral',
};

export const VEHICLE_STATUSES = Object.keys(STATUS_TONES) as VehicleStatus[];

export function InventoryStatusChip({ status }: { status: VehicleStatus }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`staff.inventory.status.${status}`)} tone={STATUS_TONES[status]} />;
}
