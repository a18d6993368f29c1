import type { ComponentProps } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { applyMask } from '@/utils/mask';

import { TextField } from './TextField';

type Props<Values extends FieldValues, Output> = ComponentProps<typeof TextField<Values, Output>> & { mask: string };

/** A numeric field that inserts the separators which the number pad lacks. */
export function MaskedField<Values extends FieldValues, Output>({ mask, ...props }: Props<Values, Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <TextField
      inputMode="numeric"
      {...props}
      onChangeText={(text) => {
        // Rewriting an edit in the middle of the text would move the cursor to the end.
        if (text.startsWith(field.value)) field.onChange(applyMask(text, mask));
      }}
    />
  );
}
