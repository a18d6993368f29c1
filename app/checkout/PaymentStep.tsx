import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RadioCard } from '@/components/form/RadioField';
import { Icon } from '@/components/Icon';
import { InfoRow } from '@/components/InfoRow';
import { CardFields } from '@/components/payment/CardFields';
import { LoanTerms } from '@/components/payment/LoanTerms';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { StepHeading } from '@/components/StepHeading';
import { Text } from '@/components/Text';
import { formatCents } from '@/utils/money';

import type { StepProps } from './stepProps';
import { findQuoteProblem } from './steps';

export function PaymentStep({ checkout, preview, progress }: StepProps) {
  const { t } = useTranslation();
  const { paymentMethod, draft, selectPaymentMethod } = checkout;
  const dueCents = preview.price.due_cents;
  const screenProps = { title: t('checkout.payment.title'), progress };
  const reviewButton = <Button label={t('common.continue')} onPress={() => checkout.goToStep('review')} />;

  if (draft.payment?.method === 'trade') {
    return (
      <Screen {...screenProps} footer={reviewButton}>
        <Card>
          <InfoRow
            icon="check"
            tone="success"
            title={t('checkout.payment.covered')}
            description={t('checkout.payment.coveredDescription')}
          />
        </Card>
      </Screen>
    );
  }

  const selectedQuote = draft.payment?.method === 'financing' ? draft.payment.quote : undefined;
  const usableQuote = selectedQuote && !findQuoteProblem(selectedQuote, dueCents) ? selectedQuote : undefined;
  const openFinancing = () => checkout.openFinancing(dueCents);
  const footers = {
    card: <Button label={t('common.continue')} onPress={checkout.submitCard} />,
    financing: usableQuote ? (
      reviewButton
    ) : (
      <Button label={t('checkout.payment.seeOffers')} requiresNetwork onPress={openFinancing} />
    ),
  };

  return (
    <Screen {...screenProps} footer={footers[paymentMethod]}>
      <StepHeading
        title={t('checkout.payment.heading')}
        message={t('checkout.payment.message', { amount: formatCents(dueCents) })}
      />
      <Stack gap="sm" role="radiogroup" aria-label={t('checkout.payment.title')}>
        <RadioCard
          label={t('checkout.payment.card')}
          description={t(`checkout.payment.${preview.balance_cents > 0 ? 'cardWithBalance' : 'cardInFull'}`, {
            deposit: formatCents(preview.deposit_cents),
            balance: formatCents(preview.balance_cents),
          })}
          trailing={<Icon name="credit-card-outline" size={26} color="primaryText" />}
          isSelected={paymentMethod === 'card'}
          onSelect={() => selectPaymentMethod('card')}
        />
        <RadioCard
          label={t('checkout.payment.financing')}
          description={t('checkout.payment.financingDescription')}
          trailing={<Icon name="bank-outline" size={26} color="primaryText" />}
          isSelected={paymentMethod === 'financing'}
          onSelect={() => selectPaymentMethod('financing')}
        />
      </Stack>
      {paymentMethod === 'card' && <CardFields form={checkout.cardForm} />}
      {usableQuote && (
        <Card>
          <Text variant="cardTitle">{usableQuote.lender_label}</Text>
          <LoanTerms quote={usableQuote} />
          <Button variant="outline" label={t('checkout.payment.changeOffer')} onPress={openFinancing} />
        </Card>
      )}
      {paymentMethod === 'financing' && !usableQuote && <FinancingBenefits />}
    </Screen>
  );
}

const BENEFITS = [
  { name: 'apply', icon: 'clipboard-text-outline' },
  { name: 'compare', icon: 'scale-balance' },
  { name: 'paperwork', icon: 'file-sign' },
] as const;

function FinancingBenefits() {
  const { t } = useTranslation();
  return (
    <Card>
      {BENEFITS.map(({ name, icon }) => (
        <InfoRow
          key={name}
          icon={icon}
          title={t(`checkout.payment.benefits.${name}.title`)}
          description={t(`checkout.payment.benefits.${name}.description`)}
        />
      ))}
    </Card>
  );
}
