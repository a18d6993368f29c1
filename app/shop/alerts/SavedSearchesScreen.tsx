import { useTranslation } from 'react-i18next';

import { useSetSavedVehicleAlertMutation } from '@/api/alerts';
import { useGetSavedVehicleAlertsQuery, useListSavedSearchesQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { RowsSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/utils/routes';

import { AlertSwitch } from './AlertSwitch';
import { SavedSearchCard } from './SavedSearchCard';

const SAVED_VEHICLE_ALERTS = [
  { kind: 'price_drop', icon: 'tag-arrow-down-outline' },
  { kind: 'available_again', icon: 'restore' },
] as const;

export function SavedSearchesScreen({ navigation }: ScreenProps<'SavedSearches'>) {
  const { t } = useTranslation();
  // A link in an email can change either, so neither is read from the cache alone.
  const searchesQuery = useListSavedSearchesQuery(undefined, { refetchOnMountOrArgChange: true });
  const settingsQuery = useGetSavedVehicleAlertsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [setAlert] = useSetSavedVehicleAlertMutation();
  const query = {
    currentData: searchesQuery.currentData &&
      settingsQuery.currentData && { searches: searchesQuery.currentData, settings: settingsQuery.currentData },
    error: searchesQuery.error ?? settingsQuery.error,
    isFetching: searchesQuery.isFetching || settingsQuery.isFetching,
    refetch: () => Promise.all([searchesQuery.refetch(), settingsQuery.refetch()]),
  };

  return (
    <QueryScreen query={query} title={t('shop.alerts.title')} skeleton={<RowsSkeleton rowCount={3} />}>
      {({ searches, settings }) => (
        <Screen title={t('shop.alerts.title')} onRefresh={query.refetch}>
          <Text color="textSecondary">{t('shop.alerts.introduction')}</Text>
          <Text variant="sectionTitle" role="heading">
            {t('shop.saved.title')}
          </Text>
          <Card>
            {SAVED_VEHICLE_ALERTS.map(({ kind, icon }) => (
              <InfoRow
                key={kind}
                icon={icon}
                title={t(`shop.alerts.kind.${kind}.title`)}
                description={t(`shop.alerts.kind.${kind}.description`)}
                trailing={
                  <AlertSwitch
                    label={t(`shop.alerts.kind.${kind}.title`)}
                    isEnabled={settings[kind]}
                    onChange={(isEnabled) => setAlert({ kind, alertSetting: { is_enabled: isEnabled } })}
                  />
                }
              />
            ))}
          </Card>
          <Text variant="sectionTitle" role="heading">
            {t('shop.alerts.searches')}
          </Text>
          {searches.map((search) => (
            <SavedSearchCard key={search.id} search={search} />
          ))}
          {searches.length === 0 && (
            <Card>
              <InfoRow
                icon="magnify"
                title={t('shop.alerts.empty.title')}
                description={t('shop.alerts.empty.message')}
              />
              <Button label={t('shop.browse')} onPress={() => navigation.popTo('Home', { screen: 'Shop' })} />
            </Card>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
