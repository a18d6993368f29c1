import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { AddressFields } from '@/components/form/AddressFields';
import { CheckboxField } from '@/components/form/Checkbox';
import { ChipsField } from '@/components/form/ChipsField';
import { MaskedField } from '@/components/form/MaskedField';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';

import { type ApplicationValues, EMPLOYMENT_TYPES } from './applicationSchema';

export function IdentityFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ApplicationValues>();
  return (
    <>
      <MaskedField
        control={control}
        name="date_of_birth"
        label={t('financing.identity.dateOfBirth')}
        placeholder={t('financing.identity.dateFormat')}
        mask="##/##/####"
        autoComplete="birthdate-full"
      />
      <AddressFields nameLabel={t('financing.identity.legalName')} />
    </>
  );
}

export function IncomeFields() {
  const { t } = useTranslation();
  const { control, clearErrors } = useFormContext<ApplicationValues>();
  return (
    <>
      <ChipsField
        control={control}
        name="employment"
        label={t('financing.income.employment')}
        options={EMPLOYMENT_TYPES.map((value) => ({ value, label: t(`financing.employment.${value}`) }))}
        columnCount={2}
        onChange={() => clearErrors('employment')}
      />
      <MoneyField
        control={control}
        name="income_cents"
        label={t('financing.income.annualIncome')}
        hint={t('financing.income.annualIncomeHint')}
      />
      <MoneyField
        control={control}
        name="housing_cents"
        label={t('financing.income.housing')}
        hint={t('financing.income.housingHint')}
      />
    </>
  );
}

export function ConsentFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ApplicationValues>();
  const [isSsnVisible, setIsSsnVisible] = useState(false);
  return (
    <>
      <View>
        <TextField
          control={control}
          name="ssn"
          label={t('financing.consent.ssn')}
          inputMode="numeric"
          secureTextEntry={!isSsnVisible}
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
        />
        <Row>
          <Button
            variant="text"
            icon={isSsnVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isSsnVisible ? 'financing.consent.hideSsn' : 'financing.consent.showSsn')}
            onPress={() => setIsSsnVisible(!isSsnVisible)}
          />
        </Row>
      </View>
      <Notice icon="lock-outline" message={t('financing.consent.privacy')} />
      <CheckboxField control={control} name="hasConsented" label={t('financing.consent.label')} />
    </>
  );
}
