import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type StaffOfferDetail, useReviseOfferMutation } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { ChipsField } from '@/components/form/ChipsField';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { buildDamageOptions, DAMAGE_TYPES, formatDamageList } from '@/components/offer/damageTypes';
import { PhotoListField } from '@/components/photos/PhotoListField';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCents } from '@/utils/money';

import { OfferActionForm } from './OfferActionForm';
import { createRevisionSchema, EMPTY_DEDUCTION, sumDeductions } from './revisionSchema';

export function RevisionForm({ offer }: { offer: StaffOfferDetail }) {
  const { t } = useTranslation();
  const [reviseOffer] = useReviseOfferMutation();
  const offerCents = offer.offer_cents ?? 0;
  const form = useForm({
    resolver: zodResolver(createRevisionSchema(offerCents)),
    mode: 'onTouched',
    defaultValues: { deductions: [EMPTY_DEDUCTION] },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'deductions' });
  const damageOptions = [
    ...buildDamageOptions(DAMAGE_TYPES.filter((damageType) => !offer.known_damage.includes(damageType))),
    { value: 'other', label: t('sell.staff.revision.other') },
  ];
  const disclosure = t('sell.staff.revision.disclosed', { damage: formatDamageList(offer.known_damage) });

  return (
    <OfferActionForm
      offer={offer}
      title={t('sell.staff.revision.title')}
      form={form}
      submitLabel={t('sell.staff.revision.submit')}
      buildQuestion={({ deductions }) => ({
        title: t('sell.staff.revision.confirmTitle', { amount: formatCents(offerCents - sumDeductions(deductions)) }),
        message: t('sell.staff.revision.confirmMessage', { amount: formatCents(sumDeductions(deductions)) }),
        confirmLabel: t('sell.staff.revision.confirm'),
      })}
      sendRequest={(offerRevisionInput) => reviseOffer({ offerId: offer.id, offerRevisionInput }).unwrap()}
      successMessage={t('sell.staff.revision.done')}
    >
      <Notice
        icon="shield-check-outline"
        message={offer.damage_notes ? `${disclosure}\n“${offer.damage_notes}”` : disclosure}
      />
      {fields.map(({ id }, index) => {
        const heading = t('sell.staff.revision.deduction', { position: index + 1 });
        return (
          <Stack key={id} gap="lg">
            <Row>
              <Text variant="sectionTitle" role="heading" style={styles.heading}>
                {heading}
              </Text>
              {fields.length > 1 && (
                <IconButton
                  icon="delete-outline"
                  label={t('common.removeItem', { item: heading })}
                  onPress={() => remove(index)}
                />
              )}
            </Row>
            <ChipsField
              control={control}
              name={`deductions.${index}.damage_type`}
              label={t('sell.staff.revision.type')}
              options={damageOptions}
            />
            <TextField
              control={control}
              name={`deductions.${index}.description`}
              label={t('sell.staff.revision.description')}
            />
            <MoneyField
              control={control}
              name={`deductions.${index}.amount_cents`}
              label={t('sell.staff.revision.amount')}
            />
            <PhotoListField
              name={`deductions.${index}.photo_keys`}
              label={t('sell.staff.revision.photos')}
              purpose="offer_photo"
              maxCount={limits.DeductionInput.photo_keys.maxItems}
            />
          </Stack>
        );
      })}
      {fields.length < limits.OfferRevisionInput.deductions.maxItems && (
        <Button
          variant="outline"
          icon="plus"
          label={t('sell.staff.revision.add')}
          onPress={() => append(EMPTY_DEDUCTION)}
        />
      )}
    </OfferActionForm>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
