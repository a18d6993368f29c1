import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipsField } from '@/components/form/ChipsField';
import { Field } from '@/components/form/Field';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { INSPECTION_AREAS } from '@/components/vehicle/inspectionAreas';
import { useFeedback } from '@/hooks/useFeedback';

import { buildConditionReportValues } from './conditionReportSchema';
import { InspectionFields } from './InspectionFields';
import { type ListingValues, TITLE_STATUSES } from './listingSchema';

export function ConditionReportFields() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { control, setValue, clearErrors } = useFormContext<ListingValues>();
  const { field, fieldState } = useController({ control, name: 'condition_report' });

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('shop.reportEditor.removeTitle'),
      message: t('shop.reportEditor.removeMessage'),
      confirmLabel: t('shop.reportEditor.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    field.onChange(null);
    clearErrors('condition_report');
  }

  return (
    <>
      <ChipsField
        control={control}
        name="title_status"
        label={t('shop.titleStatus.label')}
        options={[...TITLE_STATUSES, null].map((status) => ({
          value: status,
          label: t(`shop.titleStatus.${status ?? 'unknown'}.label`),
        }))}
      />
      <Stack>
        <Field hint={t('shop.reportEditor.hint')} errorMessage={fieldState.error?.message}>
          <Text variant="sectionTitle" role="heading">
            {t('shop.report.title')}
          </Text>
        </Field>
        {field.value ? (
          <>
            {INSPECTION_AREAS.map((area) => (
              <InspectionFields key={area} area={area} />
            ))}
            <Button variant="dangerText" label={t('shop.reportEditor.remove')} onPress={confirmRemoval} />
          </>
        ) : (
          <Button
            variant="outline"
            icon="clipboard-check-outline"
            label={t('shop.reportEditor.add')}
            onPress={() => setValue('condition_report', buildConditionReportValues(), { shouldDirty: true })}
          />
        )}
      </Stack>
    </>
  );
}
