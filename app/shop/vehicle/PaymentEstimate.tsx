import Slider, { type SliderProps } from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, sizes } from '@/constants/theme';
import { calculateMonthlyPaymentCents } from '@/utils/loan';
import { formatApr, formatCents, formatExactCents } from '@/utils/money';

const APR_RANGE_BASIS_POINTS = { minimumValue: 0, maximumValue: 2_400, step: 25 };
const TERM_RANGE_MONTHS = { minimumValue: 24, maximumValue: 84, step: 6 };
const DEFAULT_APR_BASIS_POINTS = 800;
const DEFAULT_TERM_MONTHS = 48;

type Props = {
  principalCents: number;
  /** Set when `principalCents` is what remains after a trade-in. */
  tradeCreditCents?: number;
};

export function PaymentEstimate({ principalCents, tradeCreditCents }: Props) {
  const { t } = useTranslation();
  const [aprBasisPoints, setAprBasisPoints] = useState(DEFAULT_APR_BASIS_POINTS);
  const [termMonths, setTermMonths] = useState(DEFAULT_TERM_MONTHS);
  const apr = formatApr(aprBasisPoints);

  return (
    <Card title={t('shop.estimate.title')}>
      <Row accessible isWrapping style={styles.amount}>
        <Text variant="display">
          {formatExactCents(calculateMonthlyPaymentCents(principalCents, aprBasisPoints, termMonths))}
        </Text>
        <Text color="textSecondary">{t('shop.estimate.perMonth')}</Text>
      </Row>
      <LabeledSlider
        {...APR_RANGE_BASIS_POINTS}
        label={t('shop.estimate.apr')}
        valueText={apr}
        value={aprBasisPoints}
        onValueChange={setAprBasisPoints}
      />
      <LabeledSlider
        {...TERM_RANGE_MONTHS}
        label={t('shop.estimate.term')}
        valueText={t('shop.estimate.months', { count: termMonths })}
        value={termMonths}
        onValueChange={setTermMonths}
      />
      <Text variant="caption" color="textSecondary">
        {tradeCreditCents === undefined
          ? t('shop.estimate.disclosure', { termMonths, apr })
          : t('shop.estimate.tradeDisclosure', {
              termMonths,
              apr,
              principal: formatCents(principalCents),
              credit: formatCents(tradeCreditCents),
            })}
      </Text>
    </Card>
  );
}

type LabeledSliderProps = Pick<SliderProps, 'minimumValue' | 'maximumValue' | 'step' | 'value' | 'onValueChange'> & {
  label: string;
  valueText: string;
};

function LabeledSlider({ label, valueText, ...sliderProps }: LabeledSliderProps) {
  return (
    <View>
      <ReceiptRow label={label} value={valueText} />
      <Slider
        {...sliderProps}
        accessibilityLabel={label}
        aria-valuenow={sliderProps.value}
        aria-valuetext={valueText}
        tapToSeek
        thumbSize={24}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'baseline' },
  slider: { height: sizes.touchTarget },
});
