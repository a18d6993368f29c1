import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AddressValues } from './addressSchema';
import { FieldRow } from './FieldRow';
import { TextField } from './TextField';

/** The fields of `addressSchema` under the key `address`, inside a `FormProvider`. */
export function AddressFields({ nameLabel }: { nameLabel?: string }) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{ address: AddressValues }>();
  const buildProps = (name: keyof AddressValues, nextName?: keyof AddressValues) =>
    ({
      control,
      name: `address.${name}`,
      label: t(`address.${name}`),
      autoCorrect: false,
      enterKeyHint: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextName && setFocus(`address.${nextName}`),
    }) as const;

  return (
    <>
      <TextField
        {...buildProps('name', 'street')}
        label={nameLabel ?? t('address.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField {...buildProps('street', 'city')} autoComplete="street-address" autoCapitalize="words" />
      <TextField
        {...buildProps('city', 'state')}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <FieldRow>
        <TextField
          {...buildProps('state', 'zip')}
          autoComplete="postal-address-region"
          textContentType="addressState"
          autoCapitalize="characters"
        />
        <TextField {...buildProps('zip', 'phone')} autoComplete="postal-code" inputMode="numeric" />
      </FieldRow>
      <TextField {...buildProps('phone')} autoComplete="tel" inputMode="tel" />
    </>
  );
}
