import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StaffOfferDetail } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { BillOfSaleRow } from '@/components/offer/BillOfSaleRow';
import { joinDetails } from '@/utils/text';

import { SellerDocuments } from './SellerDocuments';
import { AddressRow } from '../AddressRow';

export function SellerCard({ offer }: { offer: StaffOfferDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card title={t('sell.staff.seller')}>
      <InfoRow
        icon="message-text-outline"
        title={t('sell.staff.message')}
        description={joinDetails(offer.seller_name, offer.seller_email)}
        onPress={() => navigation.navigate('Thread', { threadRef: offer.id })}
      />
      {offer.pickup_address && <AddressRow address={offer.pickup_address} />}
      {offer.payout_account_last_four && (
        <InfoRow
          icon="bank-outline"
          title={t('sell.paperwork.bank_account.summary', { lastFour: offer.payout_account_last_four })}
        />
      )}
      {offer.has_bill_of_sale && <BillOfSaleRow offer={offer} />}
      {offer.doc_keys.length > 0 && (
        <>
          <SellerDocuments
            label={t(`sell.paperwork.documents.${offer.has_lien ? 'payoffLetter' : 'vehicleTitle'}`)}
            keys={offer.doc_keys}
            offer={offer}
          />
          <SellerDocuments
            label={t('sell.paperwork.documents.identity')}
            keys={offer.identity_doc_keys}
            offer={offer}
          />
        </>
      )}
      {offer.allowed_actions.includes('request_documents') && (
        <Button
          variant="outline"
          label={t('sell.staff.action.request_documents')}
          onPress={() => navigation.navigate('StaffOfferAction', { offerId: offer.id, action: 'request_documents' })}
        />
      )}
    </Card>
  );
}
