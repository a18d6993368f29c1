import type { QuoteTerms } from '@/api/generated/endpoints';
import { InfoRow } from '@/components/InfoRow';

import { formatLoanTerms } from './orderText';

export function LoanRow({ quote, onPress }: { quote: QuoteTerms; onPress?: () => void }) {
  return (
    <InfoRow icon="bank-outline" title={quote.lender_label} description={formatLoanTerms(quote)} onPress={onPress} />
  );
}
