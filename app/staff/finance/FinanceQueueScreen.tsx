import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLoanPagesInfiniteQuery } from '@/api/financing';
import type { LoanStage } from '@/api/generated/endpoints';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

import { LOAN_STAGES, LoanRow } from './LoanRow';

export function FinanceQueueScreen({ navigation }: ScreenProps<'StaffFinance'>) {
  const { t } = useTranslation();
  const [stage, setStage] = useState<LoanStage>('awaiting_decision');
  const query = useLoanPagesInfiniteQuery({ stage });

  return (
    <Screen
      title={t('financing.staff.title')}
      isScrollable={false}
      headerContent={
        <ChipRow>
          {LOAN_STAGES.map((each) => (
            <Chip
              key={each}
              label={t(`financing.staff.stages.${each}.label`)}
              isSelected={each === stage}
              onPress={() => setStage(each)}
            />
          ))}
        </ChipRow>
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
