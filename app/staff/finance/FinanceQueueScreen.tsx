import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLoanPagesInfiniteQuery } from '@/api/financing';
import type { LoanStage } from '@/api/generated/endpoints';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

import { LOAN_STAGES, LoanRow } from './LoanRow';
import { FilterChips } from '../FilterChips';

export function FinanceQueueScreen({ navigation }: ScreenProps<'StaffFinance'>) {
  const { t } = useTranslation();
  const [stage, setStage] = useState<LoanStage>('awaiting_decision');
  const query = useLoanPagesInfiniteQuery({ stage });

  return (
    <Screen
      title={t('financing.staff.title')}
      isScrollable={false}
      headerContent={
        <FilterChips
          values={LOAN_STAGES}
          selectedValue={stage}
          getLabel={(value) => t(`financing.staff.stages.${value}.label`)}
          onSelect={setStage}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(loan) => (
          <LoanRow loan={loan} onPress={() => navigation.navigate('StaffLoan', { quoteId: loan.id })} />
        )}
        emptyState={
          <EmptyState
            icon="bank-outline"
            title={t('financing.staff.empty')}
            message={t(`financing.staff.stages.${stage}.empty`)}
          />
        }
      />
    </Screen>
  );
}
