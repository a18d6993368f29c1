import { useTranslation } from 'react-i18next';

import type { QuoteTerms } from '@/api/generated/endpoints';
import { InfoRow } from '@/components/InfoRow';
import { formatApr, formatExactCents } from '@/utils/money';

export function LoanRow({ quote, onPress }: { quote: QuoteTerms; onPress?: () => void }) {
  const { t } = useTranslation();
  const terms = {
    monthly: formatExactCents(quote.monthly_cents),
    months: quote.term_months,
    apr: formatApr(quote.apr_bp),
  };

  return (
    <InfoRow
      icon="bank-outline"
      title={quote.lender_label}
      description={t('financing.terms.summary', terms)}
      onPress={onPress}
    />
  );
}
