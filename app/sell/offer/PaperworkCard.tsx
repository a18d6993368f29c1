import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OfferDetail } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { formatAddress } from '@/components/form/addressSchema';
import { InfoRow } from '@/components/InfoRow';

import { findMissingStep, listEditableSteps } from '../paperwork/steps';

const STEP_ICONS = {
  bank_account: 'bank-outline',
  pickup_address: 'map-marker-outline',
  documents: 'card-account-details-outline',
} as const;

export function PaperworkCard({ offer }: { offer: OfferDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editableSteps = listEditableSteps(offer);
  if (editableSteps.length === 0) return null;
  const summaries = {
    bank_account: t('sell.paperwork.bank_account.summary', { lastFour: offer.payout_account_last_four }),
    pickup_address: offer.pickup_address ? formatAddress(offer.pickup_address) : undefined,
    documents: t('sell.paperwork.documents.summary'),
  };

  const incompleteKey = offer.kind === 'trade' && !offer.collected_at ? 'incompleteTrade' : 'incomplete';

  return (
    <Card title={t(`sell.paperwork.${findMissingStep(offer) ? incompleteKey : 'complete'}`)}>
      {editableSteps.map((step) => {
        const isMissing = offer.missing_requirements.includes(step);
        return (
          <InfoRow
            key={step}
            icon={isMissing ? STEP_ICONS[step] : 'check'}
            tone={isMissing ? 'primary' : 'success'}
            title={t(`sell.paperwork.${step}.title`)}
            description={isMissing ? t(`sell.paperwork.${step}.missing`) : summaries[step]}
            onPress={() => navigation.navigate('OfferPaperwork', { offerId: offer.id, step })}
          />
        );
      })}
    </Card>
  );
}
