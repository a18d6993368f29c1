import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { StepHeading } from '@/components/StepHeading';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useCountdown } from '@/hooks/useCountdown';

const SLOW_AFTER_MS = 4_000;
const REFUSAL_CODES = ['lender_refused', 'too_many_applications'];
const SKELETON_QUOTE_COUNT = 3;

export type Routing = { status: 'pending' } | { status: 'no_quotes' } | { status: 'failed'; error: unknown };

type Props = { routing: Routing; onRetry: () => void; onPayByCard: () => void };

/** What the buyer sees between sending an application and comparing its quotes. */
export function RoutingStatus({ routing, onRetry, onPayByCard }: Props) {
  const { t } = useTranslation();
  if (routing.status === 'pending') return <PendingQuotes />;

  const payByCardLabel = t('financing.routing.payByCard');
  if (routing.status === 'no_quotes') {
    return (
      <Screen title={t('financing.quotes.title')} footer={<Button label={payByCardLabel} onPress={onPayByCard} />}>
        <EmptyState
          icon="bank-outline"
          title={t('financing.routing.noQuotesTitle')}
          message={t('financing.routing.noQuotesMessage')}
        />
      </Screen>
    );
  }

  const isRefused = REFUSAL_CODES.some((code) => hasErrorCode(routing.error, code));
  const retryKey = hasErrorCode(routing.error, 'lender_refused') ? 'financing.routing.checkDetails' : 'common.retry';
  return (
    <Screen
      title={t('financing.quotes.title')}
      footer={
        <>
          <Button label={t(retryKey)} onPress={onRetry} />
          <Button variant="text" label={payByCardLabel} onPress={onPayByCard} />
        </>
      }
    >
      <EmptyState
        icon={isRefused ? 'account-alert-outline' : 'bank-off-outline'}
        title={t(isRefused ? 'financing.routing.refusedTitle' : 'financing.routing.failedTitle')}
        message={t('financing.routing.failedMessage', { cause: getErrorMessage(routing.error) })}
      />
    </Screen>
  );
}

function PendingQuotes() {
  const { t } = useTranslation();
  const [slowAtMs] = useState(() => Date.now() + SLOW_AFTER_MS);
  const isSlow = useCountdown(slowAtMs) === 0;
  return (
    <Screen title={t('financing.quotes.title')}>
      <StepHeading
        title={t('financing.routing.pendingTitle')}
        message={t(isSlow ? 'financing.routing.slowMessage' : 'financing.routing.pendingMessage')}
      />
      <Skeleton>
        {Array.from({ length: SKELETON_QUOTE_COUNT }, (_, index) => (
          <Card key={index}>
            <SkeletonBlock width="50%" />
            <SkeletonBlock width="75%" height={32} />
            <SkeletonBlock height={24} />
          </Card>
        ))}
      </Skeleton>
    </Screen>
  );
}
