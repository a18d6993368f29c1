import type { ComponentProps } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { TextField } from './TextField';

type Props<Values extends FieldValues, Output> = Omit<ComponentProps<typeof TextField<Values, Output>>, 'onChangeText'>;

/** An amount field that inserts the dollar sign, which the number pad lacks, and removes it with the last digit. */
export function MoneyField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { field } = useController({ control: props.control, name: props.name });

  function updateDollarSign(text: string) {
    if (text === '$') field.onChange('');
    else if (/^\d/.test(text)) field.onChange(`$${text.replace('$', '')}`);
  }

  return <TextField inputMode="decimal" placeholder="$" {...props} onChangeText={updateDollarSign} />;
}
