import { useTranslation } from 'react-i18next';

import type { LoanStage, LoanSummary } from '@/api/generated/endpoints';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { ThumbnailRow } from '@/components/ThumbnailRow';
import type { Tone } from '@/constants/theme';
import { formatDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatVehicleTitle } from '@/utils/vehicles';

const STAGE_TONES: Record<LoanStage, Tone> = {
  awaiting_decision: 'primary',
  awaiting_funding: 'info',
  funded: 'success',
  declined: 'error',
  cancelled: 'neutral',
};

export const LOAN_STAGES = Object.keys(STAGE_TONES) as LoanStage[];

export function LoanRow({ loan, onPress }: { loan: LoanSummary; onPress?: () => void }) {
  const { t } = useTranslation();
  const lines = [formatVehicleTitle(loan.vehicle), joinDetails(loan.order_number, loan.quote.lender_label)];
  return (
    <ThumbnailRow
      photoKey={loan.vehicle.photo_keys[0]}
      title={joinDetails(
        loan.legal_name ?? t('financing.staff.deletedAccount'),
        formatCents(loan.quote.amount_financed_cents),
      )}
      description={lines.join('\n')}
      status={
        <>
          <StatusChip tone={STAGE_TONES[loan.stage]} label={t(`financing.staff.stages.${loan.stage}.label`)} />
          <Text variant="caption" color="textSecondary">
            {formatDateTime(loan.selected_at)}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}
