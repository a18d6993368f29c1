import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useFeedback } from '@/hooks/useFeedback';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sortChanged, type VehicleSort } from '@/store/shopSlice';
import { joinDetails } from '@/utils/text';

import { formatVehicleCount } from './vehicleCount';

const SORTS: VehicleSort[] = ['newest', 'price_asc', 'price_desc'];

type Props = { totalCount: number; correctedQuery: string | null; children: ReactNode };

export function ResultsHeader({ totalCount, correctedQuery, children }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { choose } = useFeedback();
  const hasLargeText = useHasLargeText();
  const currentSort = useAppSelector((state) => state.shop.sort);

  async function chooseSort() {
    const chosenSort = await choose({
      title: t('shop.sortBy'),
      choices: SORTS.map((sort) => ({
        label: t(`shop.sort.${sort}`),
        value: sort,
        ...(sort === currentSort && { variant: 'primary', icon: 'check' }),
      })),
    });
    if (chosenSort) dispatch(sortChanged(chosenSort));
  }

  return (
    <Stack gap="none" style={styles.header}>
      {correctedQuery !== null && (
        <Text variant="bodyStrong" aria-live="polite" style={styles.correction}>
          {t('shop.correctedQuery', { query: correctedQuery })}
        </Text>
      )}
      <Row>
        <Text variant="secondary" color="textSecondary" aria-live="polite" style={styles.count}>
          {joinDetails(formatVehicleCount(totalCount), !hasLargeText && t('shop.freeDelivery'))}
        </Text>
        <Button variant="text" icon="sort" label={t(`shop.sort.${currentSort}`)} onPress={chooseSort} />
      </Row>
      {children && <View style={styles.banner}>{children}</View>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  correction: { paddingTop: spacing.sm },
  banner: { paddingBottom: spacing.sm },
  count: { flex: 1 },
});
