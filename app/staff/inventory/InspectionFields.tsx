import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { PhotoListField } from '@/components/photos/PhotoListField';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { InspectionArea } from '@/components/vehicle/inspectionAreas';
import { colors, radii, sizes, spacing } from '@/constants/theme';

import type { ListingValues } from './listingSchema';

export function InspectionFields({ area }: { area: InspectionArea }) {
  const { t } = useTranslation();
  const { control } = useFormContext<ListingValues>();
  const path = `condition_report.${area}` as const;
  const { field: isApplicable } = useController({ control, name: `${path}.is_applicable` });
  const { fields: flaws, append, remove } = useFieldArray({ control, name: `${path}.flaws` });
  const areaLabel = t(`shop.report.area.${area}`);

  return (
    <Stack role="group" aria-label={areaLabel} style={styles.area}>
      <Row isWrapping style={styles.heading}>
        <Text variant="cardTitle">{areaLabel}</Text>
        {flaws.length === 0 && (
          <Chip
            kind="checkbox"
            label={t('shop.report.notApplicable')}
            isSelected={!isApplicable.value}
            onPress={() => isApplicable.onChange(!isApplicable.value)}
          />
        )}
      </Row>
      {isApplicable.value && (
        <>
          <TextField
            control={control}
            name={`${path}.note`}
            label={t('shop.reportEditor.note', { area: areaLabel })}
            placeholder={t(`shop.reportEditor.noteExample.${area}`)}
            maxLength={limits.AreaInspection.note.maxLength}
          />
          {flaws.map(({ id }, index) => {
            const flawLabel = t('shop.reportEditor.flaw', { area: areaLabel, position: index + 1 });
            return (
              <Stack key={id} style={styles.flaw}>
                <TextField
                  control={control}
                  name={`${path}.flaws.${index}.description`}
                  label={flawLabel}
                  multiline
                  style={styles.flawDescription}
                />
                <PhotoListField
                  name={`${path}.flaws.${index}.photo_key`}
                  label={t('shop.reportEditor.photo')}
                  purpose="vehicle_photo"
                  maxCount={1}
                />
                <Button variant="dangerText" label={t('shop.reportEditor.removeFlaw')} onPress={() => remove(index)} />
              </Stack>
            );
          })}
          {flaws.length < limits.AreaInspection.flaws.maxItems && (
            <Button
              variant="text"
              icon="plus"
              label={t('shop.reportEditor.addFlaw')}
              onPress={() => append({ description: '', photo_key: [] })}
            />
          )}
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  area: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  heading: { justifyContent: 'space-between', minHeight: sizes.touchTarget },
  flaw: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.primary },
  flawDescription: { minHeight: sizes.touchTarget },
});
