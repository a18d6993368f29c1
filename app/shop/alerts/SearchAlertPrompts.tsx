import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

import type { VehicleSearch } from './searchCriteria';
import { useSearchAlert } from './useSearchAlert';

type Props = { search: VehicleSearch };

/** Offers an alert above a search's results. */
export function SearchAlertBanner({ search }: Props) {
  const { t } = useTranslation();
  const { isEnabled, isSaving, enableAlert, manageAlerts } = useSearchAlert(search);
  return isEnabled ? (
    <Notice
      tone="success"
      icon="bell-check-outline"
      message={t('shop.alerts.enabledMessage')}
      action={<Button variant="text" label={t('shop.alerts.manage')} onPress={manageAlerts} />}
    />
  ) : (
    <Notice
      tone="primary"
      icon="bell-outline"
      message={t('shop.alerts.offerMessage')}
      action={
        <Button
          variant="text"
          label={t('shop.alerts.enable')}
          onPress={enableAlert}
          isLoading={isSaving}
          requiresNetwork
        />
      }
    />
  );
}

/** Offers an alert in an empty state. */
export function SearchAlertButton({ search }: Props) {
  const { t } = useTranslation();
  const { isEnabled, isSaving, enableAlert, manageAlerts } = useSearchAlert(search);
  return isEnabled ? (
    <Button variant="outline" icon="bell-check-outline" label={t('shop.alerts.enabled')} onPress={manageAlerts} />
  ) : (
    <Button
      variant="outline"
      icon="bell-outline"
      label={t('shop.alerts.enable')}
      onPress={enableAlert}
      isLoading={isSaving}
      requiresNetwork
    />
  );
}
