import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLedgerPagesInfiniteQuery } from '@/api/console';
import { type LedgerPeriod, type LedgerTotals, useGetLedgerTotalsQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HighlightPanel } from '@/components/HighlightPanel';
import { ErrorNotice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useSharing } from '@/hooks/useSharing';
import { formatExactCents } from '@/utils/money';

import { LedgerRow } from './LedgerRow';
import { FilterChips } from '../FilterChips';

const PERIODS: LedgerPeriod[] = ['this_month', 'last_month', 'this_year', 'last_year', 'all'];

function TotalsPanel({ totals, period }: { totals: LedgerTotals; period: LedgerPeriod }) {
  const { t } = useTranslation();
  return (
    <View style={styles.totals}>
      <HighlightPanel
        overline={t('staff.ledger.net', { period: t(`staff.ledger.period.${period}`) })}
        title={formatExactCents(totals.net_cents)}
        message={t('staff.ledger.totals', {
          received: formatExactCents(totals.received_cents),
          sent: formatExactCents(totals.sent_cents),
        })}
      />
    </View>
  );
}

export function LedgerScreen() {
  const { t } = useTranslation();
  const { shareFile } = useSharing();
  const [period, setPeriod] = useState<LedgerPeriod>('this_month');
  const [isExporting, setIsExporting] = useState(false);
  const query = useLedgerPagesInfiniteQuery({ period });
  const totalsQuery = useGetLedgerTotalsQuery({ period });
  const firstPage = query.currentData?.pages[0];

  async function exportLedger() {
    setIsExporting(true);
    await shareFile(`/staff/ledger/export?period=${period}`, `ledger_${period}.csv`, 'text/csv');
    setIsExporting(false);
  }

  return (
    <Screen
      title={t('staff.sections.StaffLedger.title')}
      isScrollable={false}
      headerContent={
        <FilterChips
          values={PERIODS}
          selectedValue={period}
          getLabel={(value) => t(`staff.ledger.period.${value}`)}
          onSelect={setPeriod}
        />
      }
      footer={
        <Button
          icon="tray-arrow-up"
          label={t('staff.ledger.export')}
          onPress={exportLedger}
          isDisabled={!firstPage?.items.length}
          isLoading={isExporting}
          requiresNetwork
        />
      }
    >
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), totalsQuery.refetch()]) }}
        header={
          totalsQuery.currentData ? (
            <TotalsPanel totals={totalsQuery.currentData} period={period} />
          ) : (
            <ErrorNotice error={totalsQuery.error} />
          )
        }
        renderItem={(line) => <LedgerRow line={line} />}
        emptyState={
          <EmptyState
            icon="cash-multiple"
            title={t('staff.ledger.empty.title')}
            message={t('staff.ledger.empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
