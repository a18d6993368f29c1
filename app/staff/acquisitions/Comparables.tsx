import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { type Comparable, useGetOfferComparablesQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { HighlightPanel } from '@/components/HighlightPanel';
import { Notice } from '@/components/Notice';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radii } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDate } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatCondition, formatVehicleTitle, formatVehicleUsage } from '@/utils/vehicles';

import { SplitRow } from '../SplitRow';

function ComparableRow({ comparable }: { comparable: Comparable }) {
  const { t } = useTranslation();
  const amountAlignment = useHasLargeText() ? undefined : 'right';
  const amount = (
    <Stack gap="none">
      <Text variant="bodyStrong" align={amountAlignment}>
        {formatCents(comparable.amount_cents)}
      </Text>
      <Text
        variant="secondary"
        color={comparable.kind === 'sale' ? 'success' : 'textSecondary'}
        align={amountAlignment}
      >
        {t(`staff.comparables.kind.${comparable.kind}`)}
      </Text>
    </Stack>
  );
  return (
    <SplitRow trailing={amount}>
      <Text variant="bodyStrong">{formatVehicleTitle(comparable)}</Text>
      <Text variant="secondary" color="textSecondary">
        {joinDetails(
          formatVehicleUsage(comparable),
          formatCondition(comparable.condition),
          formatDate(comparable.created_at),
        )}
      </Text>
    </SplitRow>
  );
}

/** The operator's past offers and sales of vehicles like the one being priced. */
export function Comparables({ offerId }: { offerId: string }) {
  const { t } = useTranslation();
  const { currentData: comparables, error, isFetching, refetch } = useGetOfferComparablesQuery({ offerId });

  if (!comparables) {
    return error && !isFetching ? (
      <Notice
        tone="error"
        message={t('staff.comparables.failed')}
        action={<Button variant="text" label={t('common.retry')} onPress={refetch} />}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock height={108} radius={radii.card} />
      </Skeleton>
    );
  }

  const { estimate, items, scope } = comparables;
  if (!estimate) return <Notice message={t('staff.comparables.none')} />;
  return (
    <Stack>
      <HighlightPanel
        overline={t('staff.comparables.typical')}
        title={formatCents(estimate.typical_cents)}
        titleVariant="price"
        message={t(`staff.comparables.scope.${scope}`, {
          count: items.length,
          min: formatCents(estimate.min_cents),
          max: formatCents(estimate.max_cents),
        })}
      />
      {items.map((comparable, index) => (
        <Fragment key={comparable.id}>
          {index > 0 && <Divider />}
          <ComparableRow comparable={comparable} />
        </Fragment>
      ))}
    </Stack>
  );
}
