import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OrderPrice } from '@/api/generated/endpoints';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function TradePriceLabel({ price }: { price: OrderPrice }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const hasNegativeEquity = price.negative_equity_cents > 0;
  const color = hasNegativeEquity ? 'textSecondary' : 'success';
  return (
    <Row gap="xs">
      {!hasLargeText && <Icon name="swap-horizontal" size={18} color={color} />}
      <Text variant="secondaryStrong" color={color} style={styles.text}>
        {joinDetails(
          t(hasNegativeEquity ? 'shop.trade.dueWithLoan' : 'shop.trade.due', { amount: formatCents(price.due_cents) }),
          price.excess_payout_cents > 0 && t('shop.trade.excess', { amount: formatCents(price.excess_payout_cents) }),
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
