import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/form/ChipsField';
import { Field } from '@/components/form/Field';
import { FieldRow } from '@/components/form/FieldRow';
import { useDevice } from '@/device';

import { type EventValues, TIME_ZONES } from './guideSchemas';

type RowProps = { edge: 'start' | 'end'; value: Date; errorMessage?: string; onChange: (value: Date) => void };

function DateTimeRow({ edge, value, errorMessage, onChange }: RowProps) {
  const { t } = useTranslation();
  const { DatePicker } = useDevice().datePicker;
  return (
    <Field label={t(`ride.editor.${edge}.label`)} errorMessage={errorMessage}>
      <FieldRow>
        <DatePicker label={t(`ride.editor.${edge}.date`)} mode="date" value={value} onChange={onChange} />
        <DatePicker label={t(`ride.editor.${edge}.time`)} mode="time" value={value} onChange={onChange} />
      </FieldRow>
    </Field>
  );
}

/** An event's start, end and time zone, inside a `FormProvider`. Moving the start keeps the duration. */
export function ScheduleFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<EventValues>();
  const start = useController({ control, name: 'starts_at' });
  const end = useController({ control, name: 'ends_at' });

  function moveStart(startsAt: Date) {
    end.field.onChange(addMinutes(end.field.value, differenceInMinutes(startsAt, start.field.value)));
    start.field.onChange(startsAt);
  }

  return (
    <>
      <DateTimeRow
        edge="start"
        value={start.field.value}
        errorMessage={start.fieldState.error?.message}
        onChange={moveStart}
      />
      <DateTimeRow
        edge="end"
        value={end.field.value}
        errorMessage={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
      <ChipsField
        control={control}
        name="time_zone"
        label={t('ride.editor.timeZone')}
        options={TIME_ZONES.map((value) => ({ value, label: t(`ride.editor.timeZones.${value}`) }))}
      />
    </>
  );
}
