import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WorkCategory } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import type { ScreenProps } from '@/utils/routes';
import { joinDetails } from '@/utils/text';

import { FilterChips } from '../FilterChips';
import { countItems } from './itemCounts';
import { useWorkQueue } from './useWorkQueue';
import { WorkItemRow } from './WorkItemRow';

export function WorkQueueScreen({ navigation, route }: ScreenProps<'StaffQueue'>) {
  const { t } = useTranslation();
  const selectedCategory = route.params?.category;
  const query = useWorkQueue(selectedCategory);
  // `data` outlasts a change of category, so the chips stay while the list loads.
  const page = query.data?.pages[0];
  const categories = (page?.counts ?? [])
    .filter(({ category, item_count }) => item_count > 0 || category === selectedCategory)
    .map(({ category }) => category);
  const selectCategory = (category?: WorkCategory) => navigation.setParams({ category });

  return (
    <Screen
      title={t('staff.queue.title')}
      isScrollable={false}
      headerContent={
        page &&
        categories.length > 0 && (
          <FilterChips
            values={[undefined, ...categories]}
            selectedValue={selectedCategory}
            getLabel={(category) =>
              category
                ? joinDetails(t(`staff.queue.category.${category}`), String(countItems(page, category)))
                : t('common.all')
            }
            onSelect={selectCategory}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={(item) => (
          <Card style={styles.item}>
            <WorkItemRow item={item} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="check-all"
            tone="success"
            title={t(selectedCategory ? 'staff.queue.empty.categoryTitle' : 'staff.queue.empty.title')}
            message={t('staff.queue.empty.message')}
          >
            {selectedCategory && <Button label={t('staff.queue.showAll')} onPress={() => selectCategory()} />}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { padding: spacing.md },
});
