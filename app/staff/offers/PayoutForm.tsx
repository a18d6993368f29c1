import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type PayoutDetail, type StaffOfferDetail, useRecordOfferPayoutMutation } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { TextField } from '@/components/form/TextField';
import { InfoRow } from '@/components/InfoRow';
import { createTextSchema } from '@/utils/fieldSchemas';
import { formatCents } from '@/utils/money';

import { OfferActionForm } from './OfferActionForm';
import { formatActionLabel } from './offerActions';
import { SellerDocuments } from './SellerDocuments';

const payoutSchema = z.object({ reference: createTextSchema(limits.PayoutRecordInput.reference) });

/** Records the loan payoff or shortfall refund that staff sent from the operator's bank. */
export function PayoutForm({ offer, payout }: { offer: StaffOfferDetail; payout: PayoutDetail }) {
  const { t } = useTranslation();
  const [recordPayout] = useRecordOfferPayoutMutation();
  const form = useForm({ resolver: zodResolver(payoutSchema), defaultValues: { reference: '' } });
  const amount = formatCents(payout.amount_cents);
  const recipient =
    payout.kind === 'lien_payoff' ? (offer.lienholder_name ?? t('sell.staff.payout.lienholder')) : offer.seller_email;

  return (
    <OfferActionForm
      offer={offer}
      title={formatActionLabel(offer, 'record_payout')}
      form={form}
      submitLabel={t('sell.staff.payout.submit', { amount })}
      buildQuestion={() => ({
        title: t('sell.staff.payout.confirmTitle', { amount }),
        message: t('sell.staff.ledgerIsFinal'),
        confirmLabel: t('sell.staff.record'),
      })}
      sendRequest={(payoutRecordInput) =>
        recordPayout({ offerId: offer.id, payoutId: payout.id, payoutRecordInput }).unwrap()
      }
      successMessage={t('sell.staff.payout.done')}
    >
      <InfoRow
        icon="bank-transfer-out"
        title={t(`sell.payouts.kind.${payout.kind}`, { amount })}
        description={t('sell.staff.payout.instructions', { recipient })}
      />
      <TextField control={form.control} name="reference" label={t('sell.staff.payout.reference')} autoCorrect={false} />
      {payout.kind === 'lien_payoff' && (
        <SellerDocuments offer={offer} label={t('sell.paperwork.documents.payoffLetter')} keys={offer.doc_keys} />
      )}
    </OfferActionForm>
  );
}
