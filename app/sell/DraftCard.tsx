import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { Stack } from '@/components/Stack';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteDraft, selectIsDraftLocked } from '@/store/sellDraft';
import { selectSellDraft } from '@/store/sellDraftSlice';
import { joinDetails } from '@/utils/text';

import { WIZARD_STEPS } from './wizard/steps';

export function DraftCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { confirm } = useFeedback();
  const { values, stepIndex } = useAppSelector(selectSellDraft);
  const isLocked = useAppSelector(selectIsDraftLocked);
  const vehicleName = values.model ? `${values.year} ${values.make} ${values.model}` : values.vin;
  const progress = t('common.step', { step: stepIndex + 1, stepCount: WIZARD_STEPS.length });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('sell.draft.deleteTitle'),
      message: t('sell.draft.deleteMessage'),
      confirmLabel: t('sell.draft.delete'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(deleteDraft());
  }

  return (
    <Card>
      <InfoRow
        icon="pencil-outline"
        title={t('sell.draft.title')}
        description={isLocked ? t('sell.draft.locked') : joinDetails(vehicleName, progress)}
      />
      <Stack gap="xs">
        <Button label={t('sell.draft.resume')} onPress={() => navigation.navigate('SellWizard')} />
        <Button variant="text" label={t('sell.draft.startOver')} onPress={confirmDeletion} />
      </Stack>
    </Card>
  );
}
