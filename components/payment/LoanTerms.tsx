import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuoteTerms } from '@/api/generated/endpoints';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { formatApr, formatExactCents } from '@/utils/money';

/** A monthly payment, which may be shown only together with its term, APR and down payment. */
export function LoanTerms({ quote }: { quote: QuoteTerms }) {
  const { t } = useTranslation();
  const figures = [
    { label: t('financing.terms.apr'), value: formatApr(quote.apr_bp) },
    { label: t('financing.terms.financeCharge'), value: formatExactCents(quote.finance_charge_cents) },
    { label: t('financing.terms.total'), value: formatExactCents(quote.total_of_payments_cents) },
  ];
  return (
    <Stack gap="xs">
      <Row isWrapping style={styles.payment}>
        <Text variant="screenTitle">{formatExactCents(quote.monthly_cents)}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('financing.terms.perMonth', { months: quote.term_months })}
        </Text>
      </Row>
      <Row isWrapping style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="secondaryStrong">{value}</Text>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  payment: { alignItems: 'baseline', columnGap: spacing.xs, rowGap: spacing.none },
  figures: { justifyContent: 'space-between' },
});
