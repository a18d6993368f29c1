import { useTranslation } from 'react-i18next';

import type { OfferSummary } from '@/api/generated/endpoints';

import { StatusChip } from '../StatusChip';
import { getOfferStage, STAGE_TONES } from './offerStage';

export function OfferStageChip({ offer }: { offer: OfferSummary }) {
  const { t } = useTranslation();
  const stage = getOfferStage(offer);
  return <StatusChip label={t(`sell.stage.${stage}.label`)} tone={STAGE_TONES[stage]} />;
}
