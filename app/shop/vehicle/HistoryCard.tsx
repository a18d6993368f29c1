import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { VehicleDetail } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { InfoRow } from '@/components/InfoRow';
import { Touchable } from '@/components/Touchable';
import { useFeedback } from '@/hooks/useFeedback';

import { getRecallLookup } from './recalls';

export function HistoryCard({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const titleStatus = vehicle.title_status ?? 'unknown';
  const { agency, url } = getRecallLookup(vehicle);

  return (
    <Card title={t('shop.history.title')}>
      <InfoRow
        icon="certificate-outline"
        tone={titleStatus === 'clean' ? 'success' : 'primary'}
        title={t(`shop.titleStatus.${titleStatus}.title`)}
        description={t(`shop.titleStatus.${titleStatus}.description`)}
      />
      <Touchable role="link" onPress={() => Linking.openURL(url).catch(() => showToast(t('shop.history.linkFailed')))}>
        <InfoRow
          icon="shield-search"
          tone="info"
          title={t('shop.history.recalls')}
          description={t(`shop.history.agency.${agency}`)}
          trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
        />
      </Touchable>
    </Card>
  );
}
