import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useVehiclePagesInfiniteQuery } from '@/api/vehicles';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { NotificationButton } from '@/components/NotificationButton';
import { SEARCH_DEBOUNCE_MS, SearchField } from '@/components/SearchField';
import { Row } from '@/components/Stack';
import { TabScreen } from '@/components/TabScreen';
import { useRequireSignIn } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { searchCleared, searchQueryChanged } from '@/store/shopSlice';

import { SearchAlertBanner, SearchAlertButton } from './alerts/SearchAlertPrompts';
import { FilterChips } from './filters/FilterChips';
import { ResultsHeader } from './ResultsHeader';
import { VehicleList } from './VehicleList';

export function ShopScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const { searchQuery: typedQuery, filters, sort } = useAppSelector((state) => state.shop);
  const [searchQuery] = useDebounce(typedQuery.trim(), SEARCH_DEBOUNCE_MS);
  const queryArgs = { ...filters, searchQuery, sort };
  const query = useVehiclePagesInfiniteQuery(queryArgs);
  const filterCount = Object.keys(filters).length;
  const isFiltered = filterCount > 0 || searchQuery !== '';
  const firstPage = query.currentData?.pages[0];
  const correctedQuery = firstPage?.corrected_query ?? null;
  const search = { ...filters, searchQuery: correctedQuery ?? searchQuery };

  const emptyState = isFiltered ? (
    <EmptyState icon="motorbike" title={t('shop.noMatch.title')} message={t('shop.noMatch.message')}>
      <Button label={t('shop.clearFilters')} onPress={() => dispatch(searchCleared())} />
      <SearchAlertButton search={search} />
    </EmptyState>
  ) : (
    <EmptyState icon="garage-open-variant" title={t('shop.noStock.title')} message={t('shop.noStock.message')}>
      <Button label={t('shop.noStock.action')} onPress={() => navigation.navigate('Home', { screen: 'Sell' })} />
      <SearchAlertButton search={search} />
    </EmptyState>
  );

  return (
    <TabScreen
      title={<Logo />}
      isScrollable={false}
      headerAction={
        <>
          <IconButton
            icon="heart-outline"
            label={t('shop.saved.title')}
            onPress={() => requireSignIn(() => navigation.navigate('SavedVehicles'))}
          />
          <NotificationButton />
        </>
      }
      headerContent={
        <>
          <Row>
            <SearchField
              label={t('shop.search')}
              value={typedQuery}
              onChange={(text) => dispatch(searchQueryChanged(text))}
            />
            <IconButton
              icon="tune-variant"
              label={t('shop.filters.title')}
              badgeCount={filterCount}
              onPress={() => navigation.navigate('Filters')}
            />
          </Row>
          <FilterChips />
        </>
      }
    >
      <VehicleList
        // A new search starts at the top.
        key={JSON.stringify(queryArgs)}
        query={query}
        header={
          <ResultsHeader totalCount={firstPage?.total_count ?? 0} correctedQuery={correctedQuery}>
            {isFiltered && <SearchAlertBanner search={search} />}
          </ResultsHeader>
        }
        emptyState={emptyState}
      />
    </TabScreen>
  );
}
