import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { useSetSavedSearchAlertMutation } from '@/api/alerts';
import { type SavedSearchDetail, useDeleteSavedSearchMutation } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { InfoRow } from '@/components/InfoRow';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsOffline } from '@/hooks/useIsOffline';

import { AlertSwitch } from './AlertSwitch';

export function SavedSearchCard({ search }: { search: SavedSearchDetail }) {
  const { id: savedSearchId, title, is_alert_enabled: isAlertEnabled } = search;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { confirm, showToast } = useFeedback();
  const [setAlert] = useSetSavedSearchAlertMutation();
  const [deleteSearch, { isLoading: isDeleting }] = useDeleteSavedSearchMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('shop.alerts.delete.title'),
      message: t('shop.alerts.delete.message', { title }),
      confirmLabel: t('shop.alerts.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteSearch({ savedSearchId });
    showToast(error ? getErrorMessage(error) : t('shop.alerts.delete.done'));
  }

  return (
    <Card style={styles.card}>
      <InfoRow icon="magnify" title={title} onPress={() => navigation.navigate('SavedSearch', { savedSearchId })} />
      <Divider />
      <Row gap="md">
        <AlertSwitch
          label={t('shop.alerts.switchLabel', { title })}
          isEnabled={isAlertEnabled}
          onChange={(isEnabled) => setAlert({ savedSearchId, alertSetting: { is_enabled: isEnabled } })}
        />
        <Text color="textSecondary" style={styles.status}>
          {t(isAlertEnabled ? 'shop.alerts.enabled' : 'shop.alerts.disabled')}
        </Text>
        <IconButton
          icon="trash-can-outline"
          fill="transparent"
          color="textSecondary"
          label={t('shop.alerts.delete.label', { title })}
          isDisabled={isOffline || isDeleting}
          onPress={confirmDeletion}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  status: { flex: 1 },
});
