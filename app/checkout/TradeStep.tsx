import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type OfferSummary, type OrderPrice, useListOffersQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RadioCard } from '@/components/form/RadioField';
import { InfoRow } from '@/components/InfoRow';
import { MediaImage } from '@/components/MediaImage';
import { ErrorNotice, Notice } from '@/components/Notice';
import { PriceLines } from '@/components/order/PriceLines';
import { Screen } from '@/components/Screen';
import { RowsSkeleton } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { StepHeading } from '@/components/StepHeading';
import { radii } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useAppDispatch } from '@/store/hooks';
import { draftValuesChanged } from '@/store/sellDraftSlice';
import { formatDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { formatVehicleTitle } from '@/utils/vehicles';

import { PendingTrades } from './PendingTrades';
import type { StepProps } from './stepProps';

const MAX_TRADE_COUNT = 100;

export function TradeStep({ checkout, preview, progress }: StepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { tradeOfferId, previewQuery, draft, selectTrade } = checkout;
  const tradesQuery = useListOffersQuery({ isUsableTrade: true, limit: MAX_TRADE_COUNT });
  const isPriced = previewQuery.currentData !== undefined && !draft.isTradeUnavailable;
  const failedQuery = [previewQuery, tradesQuery].find((query) => query.error && !query.isFetching);

  function requestTradeValue() {
    dispatch(draftValuesChanged({ kind: 'trade' }));
    navigation.navigate('SellWizard');
  }

  return (
    <Screen
      title={t('checkout.trade.title')}
      progress={progress}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!isPriced}
          onPress={() => checkout.goToStep(draft.payment ? 'review' : 'payment')}
        />
      }
    >
      <StepHeading title={t('checkout.trade.heading')} message={t('checkout.trade.message')} />
      <ErrorNotice error={failedQuery?.error} onRetry={draft.isTradeUnavailable ? undefined : failedQuery?.refetch} />
      <Stack gap="sm" role="radiogroup" aria-label={t('checkout.trade.title')}>
        {tradesQuery.data?.items.map((offer) => (
          <TradeOption
            key={offer.id}
            offer={offer}
            isSelected={offer.id === tradeOfferId}
            onSelect={() => selectTrade(offer.id)}
          />
        ))}
        <RadioCard
          label={t('checkout.trade.none')}
          isSelected={!tradeOfferId}
          onSelect={() => selectTrade(undefined)}
        />
      </Stack>
      {tradesQuery.isLoading && <RowsSkeleton rowCount={1} />}
      <PendingTrades />
      {tradesQuery.data?.items.length === 0 && (
        <Card>
          <InfoRow
            icon="swap-horizontal"
            title={t('checkout.trade.getValue')}
            description={t('checkout.trade.getValueDescription')}
            onPress={requestTradeValue}
          />
        </Card>
      )}
      {isPriced && (
        <>
          <EquityNotice price={preview.price} />
          <Card>
            <PriceLines price={preview.price} trade={preview.trade} />
          </Card>
        </>
      )}
    </Screen>
  );
}

type OptionProps = { offer: OfferSummary; isSelected: boolean; onSelect: () => void };

function TradeOption({ offer, ...radioProps }: OptionProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const payoffCents = offer.proceeds?.lien_payoff_cents ?? 0;
  const lines = [
    offer.offer_cents !== null && t('checkout.trade.offer', { amount: formatCents(offer.offer_cents) }),
    payoffCents > 0 && t('checkout.trade.payoff', { amount: formatCents(payoffCents) }),
    offer.deadline && t('checkout.trade.validUntil', { date: formatDate(offer.deadline) }),
  ];

  return (
    <RadioCard
      {...radioProps}
      label={formatVehicleTitle(offer)}
      description={lines.filter(Boolean).join('\n')}
      trailing={!isNarrow && <MediaImage mediaKey={offer.photo_keys[0]} isPrivate style={styles.thumbnail} />}
    />
  );
}

function EquityNotice({ price }: { price: OrderPrice }) {
  const { t } = useTranslation();
  if (price.excess_payout_cents > 0) {
    const amount = formatCents(price.excess_payout_cents);
    return <Notice tone="success" message={t('checkout.trade.excess', { amount })} />;
  }
  if (price.negative_equity_cents > 0) {
    const amount = formatCents(price.negative_equity_cents);
    return <Notice tone="primary" message={t('checkout.trade.negativeEquity', { amount })} />;
  }
  return null;
}

const styles = StyleSheet.create({
  thumbnail: { width: 68, height: 52, borderRadius: radii.tile },
});
