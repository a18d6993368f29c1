import { t } from 'i18next';
import { useState } from 'react';

import { api, type ApplicationDetail, useGetLatestFinanceApplicationQuery } from '@/api/generated/endpoints';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { QueryScreen } from '@/components/QueryScreen';
import { useAppDispatch } from '@/store/hooks';
import { formatCents } from '@/utils/money';

import { ApplicationWizard, type FlowExits, type Purchase } from './ApplicationWizard';
import { QuoteComparison, type QuoteSelection } from './QuoteComparison';

type Props = FlowExits & { purchase: Purchase; selection: QuoteSelection };

/** Shows the buyer's quotes if they still apply to this purchase, and the application otherwise. */
export function FinancingFlow({ purchase, selection, ...exits }: Props) {
  const dispatch = useAppDispatch();
  const query = useGetLatestFinanceApplicationQuery(undefined, { refetchOnMountOrArgChange: true });
  // The server calculates the amount to finance, which differs if the price changed while the buyer applied.
  const [quotedAmountCents, setQuotedAmountCents] = useState<number>();
  const amountCents = quotedAmountCents ?? purchase.amountCents;

  function showQuotes(application: ApplicationDetail) {
    setQuotedAmountCents(application.amount_cents);
    dispatch(api.util.updateQueryData('getLatestFinanceApplication', undefined, () => ({ application })));
  }

  return (
    <QueryScreen query={query} title={t('financing.title')} skeleton={<FormSkeleton />}>
      {({ application }) =>
        application && (selection.isSaving || hasUsableQuote(application, amountCents)) ? (
          <QuoteComparison application={application} {...selection} />
        ) : (
          <ApplicationWizard
            purchase={purchase}
            notice={application ? explainUnusableQuotes(application, amountCents) : undefined}
            onQuoted={showQuotes}
            {...exits}
          />
        )
      }
    </QueryScreen>
  );
}

function hasUsableQuote({ amount_cents, quotes }: ApplicationDetail, amountCents: number): boolean {
  return amount_cents === amountCents && quotes.some((quote) => quote.is_selectable);
}

function explainUnusableQuotes({ status, amount_cents, quotes }: ApplicationDetail, amountCents: number) {
  if (status === 'approved') return undefined;
  if (status === 'selected') return t('financing.errors.financing_pending');
  if (amount_cents !== amountCents) {
    return t('financing.notice.amountChanged', { previous: formatCents(amount_cents), due: formatCents(amountCents) });
  }
  const areAllDeclined = quotes.every((quote) => quote.status === 'declined');
  return t(areAllDeclined ? 'financing.notice.declined' : 'financing.notice.expired');
}
