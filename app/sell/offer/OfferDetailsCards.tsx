import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OfferDetail } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { BillOfSaleRow } from '@/components/offer/BillOfSaleRow';
import { HistoryFacts, IdentityFacts, UsageFacts } from '@/components/offer/OfferFacts';
import { PhotoStrip } from '@/components/offer/PhotoStrip';

import { useOfferAnswers } from './useOfferAnswers';

export function OfferDetailsCards({ offer }: { offer: OfferDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { withdraw, pendingAnswer } = useOfferAnswers(offer);
  // Decline already ends an offer that awaits an answer.
  const showsWithdraw = offer.allowed_actions.includes('withdraw') && !offer.allowed_actions.includes('decline');

  return (
    <>
      <Card>
        {offer.allowed_actions.includes('get_bill_of_sale') && <BillOfSaleRow offer={offer} />}
        <InfoRow
          icon="message-text-outline"
          title={t('sell.offer.message')}
          description={t('sell.offer.messageDetail')}
          onPress={() => navigation.navigate('Thread', { threadRef: offer.id })}
        />
      </Card>
      <Card title={t('sell.offer.description')}>
        <PhotoStrip photoKeys={offer.photo_keys} />
        <IdentityFacts offer={offer} />
        <UsageFacts offer={offer} />
        <HistoryFacts offer={offer} />
      </Card>
      {showsWithdraw && (
        <Button
          variant="dangerText"
          label={t('sell.offer.withdraw.open')}
          onPress={withdraw}
          isLoading={pendingAnswer === 'withdraw'}
          requiresNetwork
        />
      )}
    </>
  );
}
