import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { ErrorState } from '@/components/ErrorState';
import { InfoRow } from '@/components/InfoRow';
import { ErrorNotice } from '@/components/Notice';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';

import { CounterTile } from '../CounterTile';
import { formatCutoff } from './deadline';
import { countItems } from './itemCounts';
import type { useWorkQueue } from './useWorkQueue';
import { WorkItemRow } from './WorkItemRow';

const COUNTED_CATEGORIES = ['pricing', 'payouts', 'messages'] as const;
const UP_NEXT_ITEM_COUNT = 4;

/** The counters and the most urgent items. */
export function QueueSummary({ query }: { query: ReturnType<typeof useWorkQueue> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const page = query.currentData?.pages[0];
  const error = query.isFetching ? undefined : query.error;

  if (!page) {
    if (!error) return <QueueSummarySkeleton />;
    return (
      <View style={styles.error}>
        <ErrorState error={error} onRetry={query.refetch} />
      </View>
    );
  }

  const cutoff = formatCutoff(new Date(page.next_payout_cutoff_at), new Date());
  return (
    <>
      {!isOffline && <ErrorNotice error={error} onRetry={query.refetch} />}
      <Columns>
        {COUNTED_CATEGORIES.map((category) => (
          <CounterTile
            key={category}
            count={countItems(page, category)}
            label={t(`staff.queue.counter.${category}`, { count: countItems(page, category), cutoff })}
            onPress={() => navigation.navigate('StaffQueue', { category })}
          />
        ))}
      </Columns>
      <Row style={styles.heading}>
        <Text variant="sectionTitle" role="heading">
          {t('staff.queue.upNext')}
        </Text>
        {page.items.length > UP_NEXT_ITEM_COUNT && (
          <Button
            variant="text"
            label={t('staff.queue.seeAll', { count: countItems(page) })}
            onPress={() => navigation.navigate('StaffQueue')}
            style={styles.seeAll}
          />
        )}
      </Row>
      <Card style={styles.items}>
        {page.items.slice(0, UP_NEXT_ITEM_COUNT).map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <WorkItemRow item={item} />
          </Fragment>
        ))}
        {page.items.length === 0 && (
          <InfoRow
            icon="check-all"
            tone="success"
            title={t('staff.queue.empty.title')}
            description={t('staff.queue.empty.message')}
          />
        )}
      </Card>
    </>
  );
}

function QueueSummarySkeleton() {
  return (
    <Skeleton>
      <Columns>
        {COUNTED_CATEGORIES.map((category) => (
          <SkeletonBlock key={category} height={72} radius={radii.card} />
        ))}
      </Columns>
      <SkeletonBlock width="25%" height={26} />
      <SkeletonBlock height={230} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.lg },
  heading: { justifyContent: 'space-between' },
  // The touch target is taller than the heading, and must not stretch its row.
  seeAll: { marginVertical: -spacing.sm },
  items: { padding: spacing.md },
});
