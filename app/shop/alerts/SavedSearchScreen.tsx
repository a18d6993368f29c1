import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type SavedSearchDetail, useGetSavedSearchQuery } from '@/api/generated/endpoints';
import { useVehiclePagesInfiniteQuery } from '@/api/vehicles';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { ScreenProps } from '@/utils/routes';

import { VehicleCardsSkeleton } from '../VehicleCard';
import { formatVehicleCount } from '../vehicleCount';
import { VehicleList } from '../VehicleList';
import { SearchAlertButton } from './SearchAlertPrompts';
import { buildVehicleSearch } from './searchCriteria';

export function SavedSearchScreen({ route }: ScreenProps<'SavedSearch'>) {
  const { t } = useTranslation();
  const query = useGetSavedSearchQuery(route.params);
  return (
    <QueryScreen query={query} title={t('shop.alerts.search')} skeleton={<VehicleCardsSkeleton />}>
      {(savedSearch) => <SavedSearchResults savedSearch={savedSearch} />}
    </QueryScreen>
  );
}

function SavedSearchResults({ savedSearch }: { savedSearch: SavedSearchDetail }) {
  const { t } = useTranslation();
  const search = buildVehicleSearch(savedSearch);
  const query = useVehiclePagesInfiniteQuery({ ...search, sort: 'newest' }, { refetchOnMountOrArgChange: true });
  return (
    <Screen title={t('shop.alerts.search')} isScrollable={false}>
      <VehicleList
        query={query}
        header={
          <Stack gap="none" style={styles.header}>
            <Text variant="sectionTitle" role="heading">
              {savedSearch.title}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {formatVehicleCount(query.currentData?.pages[0]?.total_count ?? 0)}
            </Text>
          </Stack>
        }
        emptyState={
          <EmptyState icon="motorbike" title={t('shop.alerts.noResults')} message={savedSearch.title}>
            <SearchAlertButton search={search} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
