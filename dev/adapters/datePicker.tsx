import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { colors, sizes, typography } from '@/constants/theme';
import type { DatePickerAdapter, DatePickerProps } from '@/device/datePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function DatePicker({ label, mode, value, minimumDate, onChange }: DatePickerProps) {
  function changeValue(text: string) {
    const parts = { date: format(value, INPUT_FORMATS.date), time: format(value, INPUT_FORMATS.time), [mode]: text };
    if (text) onChange(parse(`${parts.date} ${parts.time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, INPUT_FORMATS[mode])}
      min={mode === 'date' && minimumDate ? format(minimumDate, INPUT_FORMATS.date) : undefined}
      onChange={(event) => changeValue(event.target.value)}
      style={{
        height: sizes.touchTarget,
        border: 'none',
        borderBottom: `1px solid ${colors.outline}`,
        background: 'none',
        color: colors.text,
        font: `18px ${typography.body.fontFamily}`,
      }}
    />
  );
}

export const datePicker: DatePickerAdapter = { DatePicker };
