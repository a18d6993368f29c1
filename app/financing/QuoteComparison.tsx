import { min as findEarliestDate } from 'date-fns/min';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationDetail, ComparedQuote } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RadioCard } from '@/components/form/RadioField';
import { InfoRow } from '@/components/InfoRow';
import { ErrorNotice } from '@/components/Notice';
import { LoanTerms } from '@/components/payment/LoanTerms';
import { Screen } from '@/components/Screen';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { StepHeading } from '@/components/StepHeading';
import { Text } from '@/components/Text';
import { formatDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export type QuoteSelection = Pick<ScreenHeaderProps, 'progress'> & {
  initialQuoteId?: string;
  isSaving?: boolean;
  error?: unknown;
  onSelect: (quote: ComparedQuote) => void;
};

type Props = QuoteSelection & { application: ApplicationDetail };

export function QuoteComparison({ application, initialQuoteId, progress, isSaving, error, onSelect }: Props) {
  const { t } = useTranslation();
  const [quoteId, setQuoteId] = useState(initialQuoteId);
  // Attaching a quote uses up all of them, which must not empty the list while the screen closes.
  const isListed = (quote: ComparedQuote) => quote.is_selectable || (isSaving && quote.status !== 'declined');
  const quotes = application.quotes.filter(isListed);
  const selectedQuote = quotes.find(({ id }) => id === quoteId) ?? quotes[0];
  if (!selectedQuote) throw new Error(`application_id=${application.id} has no selectable quote`);
  const expiryDate = findEarliestDate(quotes.map((quote) => quote.expires_at));

  return (
    <Screen
      title={t('financing.quotes.title')}
      progress={progress}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('financing.quotes.continueWith', { lender: selectedQuote.lender_label })}
            isLoading={isSaving}
            requiresNetwork
            onPress={() => onSelect(selectedQuote)}
          />
        </>
      }
    >
      <StepHeading
        title={t('financing.quotes.heading', { count: quotes.length, amount: formatCents(application.amount_cents) })}
        message={t('financing.quotes.message', { date: formatDate(expiryDate) })}
      />
      <Stack role="radiogroup" aria-label={t('financing.quotes.title')}>
        {quotes.map((quote) => (
          <RadioCard
            key={quote.id}
            label={quote.lender_label}
            isSelected={quote === selectedQuote}
            isDisabled={isSaving}
            status={
              quotes.length > 1 && (quote.has_lowest_cost || quote.has_lowest_payment) && <QuoteChips quote={quote} />
            }
            onSelect={() => setQuoteId(quote.id)}
          >
            <LoanTerms quote={quote} />
          </RadioCard>
        ))}
      </Stack>
      {application.quotes
        .filter((quote) => !isListed(quote))
        .map(({ id, status, lender_label, decline_reasons }) => (
          <Card key={id}>
            <InfoRow
              icon="bank-off-outline"
              tone="neutral"
              title={t(`financing.quotes.${status === 'declined' ? 'declinedBy' : 'expired'}`, {
                lender: lender_label,
              })}
              description={joinDetails(...decline_reasons) || undefined}
            />
          </Card>
        ))}
      <Text variant="caption" color="textSecondary">
        {t('financing.quotes.footnote')}
      </Text>
    </Screen>
  );
}

function QuoteChips({ quote }: { quote: ComparedQuote }) {
  const { t } = useTranslation();
  return (
    <>
      {quote.has_lowest_cost && <StatusChip tone="success" label={t('financing.quotes.lowestCost')} />}
      {quote.has_lowest_payment && <StatusChip tone="info" label={t('financing.quotes.lowestPayment')} />}
    </>
  );
}
