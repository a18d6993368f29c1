import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { MaskedField } from '@/components/form/MaskedField';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

import { cardSchema, type CardValues, EMPTY_CARD } from './cardSchema';

const AMERICAN_EXPRESS_PREFIX = /^3[47]/;

export function useCardForm(defaultValues: CardValues = EMPTY_CARD) {
  return useForm({ resolver: zodResolver(cardSchema), defaultValues, mode: 'onTouched' });
}

export function CardFields({ form: { control } }: { form: ReturnType<typeof useCardForm> }) {
  const { t } = useTranslation();
  const number = useWatch({ control, name: 'number' });
  return (
    <Card>
      <MaskedField
        control={control}
        name="number"
        label={t('checkout.card.number')}
        mask={AMERICAN_EXPRESS_PREFIX.test(number) ? '#### ###### #####' : '#### #### #### #### ###'}
        autoComplete="cc-number"
        maxFontSizeMultiplier={1.75}
      />
      <FieldRow>
        <MaskedField
          control={control}
          name="expiry"
          label={t('checkout.card.expiry')}
          placeholder={t('checkout.card.expiryFormat')}
          mask="##/##"
          autoComplete="cc-exp"
        />
        <TextField
          control={control}
          name="security_code"
          label={t('checkout.card.securityCode')}
          inputMode="numeric"
          autoComplete="cc-csc"
        />
      </FieldRow>
      <Row>
        <Icon name="lock-outline" size={16} color="textSecondary" />
        <Stack isFlexible>
          <Text variant="caption" color="textSecondary">
            {t('checkout.card.privacy')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
