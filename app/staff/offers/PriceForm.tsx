import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from 'date-fns/addDays';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type StaffOfferDetail,
  useGetOfferComparablesQuery,
  useGetStorePolicyQuery,
  usePriceOfferMutation,
} from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { Field } from '@/components/form/Field';
import { MoneyField } from '@/components/form/MoneyField';
import { HistoryFacts, IdentityFacts, UsageFacts } from '@/components/offer/OfferFacts';
import { PhotoStrip } from '@/components/offer/PhotoStrip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { typography } from '@/constants/theme';
import { createCentsSchema, createOptionalSchema } from '@/utils/fieldSchemas';
import { formatCents } from '@/utils/money';
import { formatVehicleTitle } from '@/utils/vehicles';

import { OfferActionForm } from './OfferActionForm';
import { Comparables } from '../acquisitions/Comparables';
import { useOutlierWarning } from '../acquisitions/useOutlierWarning';

const VALIDITY_DAY_COUNTS = [1, 3, 7, 14];

const priceSchema = z.object({
  offer_cents: createCentsSchema(limits.OfferPriceInput.offer_cents),
  lien_payoff_cents: createOptionalSchema(createCentsSchema(limits.OfferPriceInput.lien_payoff_cents)),
  // Null leaves the expiry to the server's default.
  validityDays: z.number().nullable(),
});

type PriceValues = z.output<typeof priceSchema>;

export function PriceForm({ offer }: { offer: StaffOfferDetail }) {
  const { t } = useTranslation();
  const [priceOffer] = usePriceOfferMutation();
  const fetchOutlierWarning = useOutlierWarning(offer.id);
  const estimate = useGetOfferComparablesQuery({ offerId: offer.id }).currentData?.estimate;
  const defaultDays = useGetStorePolicyQuery().currentData?.offer_validity_days;
  const form = useForm({
    resolver: zodResolver(priceSchema),
    mode: 'onTouched',
    defaultValues: {
      offer_cents: '',
      lien_payoff_cents: offer.has_lien ? formatCents(offer.lien_payoff_cents) : '',
      validityDays: null,
    },
  });
  const { field: validityField } = useController({ control: form.control, name: 'validityDays' });
  const dayCounts = defaultDays
    ? [...new Set([...VALIDITY_DAY_COUNTS, defaultDays])].sort((first, second) => first - second)
    : [];
  const validityOptions = dayCounts.map((count) => ({
    value: count === defaultDays ? null : count,
    label: t('sell.staff.price.days', { count }),
  }));

  async function buildQuestion({ offer_cents, lien_payoff_cents }: PriceValues) {
    const payoffCents = lien_payoff_cents ?? offer.lien_payoff_cents;
    const terms = t(payoffCents > 0 ? 'sell.staff.price.confirmWithLien' : 'sell.staff.price.confirmMessage', {
      vehicle: formatVehicleTitle(offer),
      payoff: formatCents(payoffCents),
    });
    const warning = await fetchOutlierWarning(offer_cents);
    return {
      title: t('sell.staff.price.confirmTitle', { amount: formatCents(offer_cents) }),
      message: warning ? `${warning} ${terms}` : terms,
      confirmLabel: t(warning ? 'staff.comparables.warning.confirm' : 'sell.staff.price.confirm'),
      isDestructive: warning !== null,
    };
  }

  function savePrice({ validityDays, ...amounts }: PriceValues) {
    const expiresAt = validityDays === null ? null : addDays(new Date(), validityDays).toISOString();
    return priceOffer({ offerId: offer.id, offerPriceInput: { ...amounts, offer_expires_at: expiresAt } }).unwrap();
  }

  return (
    <OfferActionForm
      offer={offer}
      title={t('sell.staff.action.price')}
      form={form}
      submitLabel={t('sell.staff.price.submit')}
      buildQuestion={buildQuestion}
      sendRequest={savePrice}
      successMessage={t('sell.staff.price.done')}
    >
      <PhotoStrip photoKeys={offer.photo_keys} />
      <MoneyField
        control={form.control}
        name="offer_cents"
        label={t('sell.staff.price.amount')}
        hint={estimate ? t('staff.comparables.hint', { typical: formatCents(estimate.typical_cents) }) : undefined}
        style={typography.screenTitle}
      />
      {offer.has_lien && (
        <MoneyField
          control={form.control}
          name="lien_payoff_cents"
          label={t('sell.staff.price.payoff')}
          hint={t('sell.staff.price.payoffHint', { lienholder: offer.lienholder_name })}
        />
      )}
      {defaultDays !== undefined && (
        <Field label={t('sell.staff.price.validity')}>
          <SegmentedControl
            label={t('sell.staff.price.validity')}
            options={validityOptions}
            selectedValue={validityField.value}
            onSelect={validityField.onChange}
          />
        </Field>
      )}
      <Stack gap="sm">
        <Text variant="sectionTitle" role="heading">
          {t('sell.staff.description')}
        </Text>
        <UsageFacts offer={offer} />
        <HistoryFacts offer={offer} />
        <IdentityFacts offer={offer} />
      </Stack>
      <Comparables offerId={offer.id} />
    </OfferActionForm>
  );
}
