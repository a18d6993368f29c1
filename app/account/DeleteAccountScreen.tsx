import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  type AccountDeletionStatus,
  type OutstandingItem,
  useGetAccountDeletionQuery,
  useRequestAccountDeletionMutation,
  useWithdrawAccountDeletionMutation,
} from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HighlightPanel } from '@/components/HighlightPanel';
import { InfoRow } from '@/components/InfoRow';
import { ErrorNotice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { RowsSkeleton } from '@/components/Skeleton';
import { StepHeading } from '@/components/StepHeading';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppDispatch } from '@/store/hooks';
import { deleteDraft } from '@/store/sellDraft';
import { clearSession } from '@/store/session';
import { formatDate } from '@/utils/dates';

const CONSEQUENCES = [
  { name: 'removed', icon: 'trash-can-outline', tone: 'error' },
  { name: 'cancelled', icon: 'close-circle-outline', tone: 'primary' },
  { name: 'kept', icon: 'file-document-outline', tone: 'neutral' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useGetAccountDeletionQuery();
  return (
    <QueryScreen query={query} title={t('account.deletion.title')} skeleton={<RowsSkeleton rowCount={3} />}>
      {(status) => (
        <Screen
          title={t('account.deletion.title')}
          onRefresh={query.refetch}
          footer={status.requested_at ? <WithdrawButton /> : <DeleteButton status={status} />}
        >
          <Introduction requestedAt={status.requested_at} />
          {status.outstanding_items.length > 0 && <OutstandingItems items={status.outstanding_items} />}
          <Card>
            {CONSEQUENCES.map(({ name, icon, tone }) => (
              <InfoRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`account.deletion.${name}.title`)}
                description={t(`account.deletion.${name}.description`)}
              />
            ))}
          </Card>
        </Screen>
      )}
    </QueryScreen>
  );
}

function Introduction({ requestedAt }: { requestedAt: string | null }) {
  const { t } = useTranslation();
  return requestedAt ? (
    <HighlightPanel
      overline={formatDate(requestedAt)}
      title={t('account.deletion.pending.heading')}
      message={t('account.deletion.pending.message')}
    />
  ) : (
    <StepHeading title={t('account.deletion.heading')} message={t('account.deletion.message')} />
  );
}

function OutstandingItems({ items }: { items: OutstandingItem[] }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card title={t('account.deletion.outstanding')}>
      {items.map(({ subject_type, subject_id, subject_title, reason }) => (
        <InfoRow
          key={subject_id}
          icon="clock-outline"
          title={subject_title}
          description={t(`account.deletion.reason.${reason}`)}
          onPress={() =>
            subject_type === 'order'
              ? navigate('Order', { orderId: subject_id })
              : navigate('Offer', { offerId: subject_id })
          }
        />
      ))}
    </Card>
  );
}

function DeleteButton({ status }: { status: AccountDeletionStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { confirm, showToast } = useFeedback();
  const [requestDeletion, { isLoading, error }] = useRequestAccountDeletionMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('account.deletion.heading'),
      message: t(`account.deletion.dialog.${status.outstanding_items.length > 0 ? 'later' : 'now'}`),
      confirmLabel: t('account.deletion.dialog.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { data } = await requestDeletion();
    if (!data) return;
    // A deletion that completes later reaches the phone as an ended session, which keeps the draft.
    dispatch(deleteDraft());
    if (!data.is_completed) return;
    navigation.goBack();
    showToast(t('account.deletion.completed'));
    await dispatch(clearSession());
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label={t('account.deletion.submit')}
        onPress={confirmDeletion}
        isLoading={isLoading}
        requiresNetwork
      />
    </>
  );
}

function WithdrawButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const [withdrawDeletion, { isLoading, error }] = useWithdrawAccountDeletionMutation();

  async function keepAccount() {
    if ((await withdrawDeletion()).error) return;
    showToast(t('account.deletion.withdrawn'));
    navigation.goBack();
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button label={t('account.deletion.withdraw')} onPress={keepAccount} isLoading={isLoading} requiresNetwork />
    </>
  );
}
