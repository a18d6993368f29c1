import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useSearchRecordsQuery } from '@/api/generated/endpoints';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { RowsSkeleton } from '@/components/Skeleton';

import { SearchResults } from './SearchResults';
import { useSearchQuery } from '../useSearchQuery';

const MIN_QUERY_LENGTH = 3;

export function SearchScreen() {
  const { t } = useTranslation();
  const { typedQuery, setTypedQuery, searchQuery } = useSearchQuery();
  const hasQuery = searchQuery.length >= MIN_QUERY_LENGTH;
  const query = useSearchRecordsQuery(hasQuery ? { searchQuery } : skipToken);

  function renderContent() {
    if (!hasQuery) {
      return (
        <EmptyState icon="magnify" title={t('staff.search.prompt.title')} message={t('staff.search.prompt.message')} />
      );
    }
    if (query.currentData) return <SearchResults results={query.currentData} />;
    if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <RowsSkeleton rowCount={3} />;
  }

  return (
    <Screen
      title={t('staff.search.title')}
      headerContent={
        <SearchField label={t('staff.search.label')} value={typedQuery} onChange={setTypedQuery} autoFocus />
      }
    >
      {renderContent()}
    </Screen>
  );
}
