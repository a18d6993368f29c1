import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type InventoryVehicle,
  useApplyVehicleActionMutation,
  useCreateVehicleMutation,
  useUpdateVehicleMutation,
  type VehicleAction,
  type VehicleUpdate,
} from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { SubmitError } from '@/components/form/SubmitError';
import { Screen } from '@/components/Screen';
import { showSubmitError } from '@/hooks/errorMessages';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { InventoryStatusChip } from './InventoryStatusChip';
import { ListingFields } from './ListingFields';
import { buildListingValues, listingSchema } from './listingSchema';

export function VehicleEditor({ vehicle }: { vehicle?: InventoryVehicle }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  const { confirm, showToast } = useFeedback();
  const [createVehicle] = useCreateVehicleMutation();
  const [updateVehicle] = useUpdateVehicleMutation();
  const [applyAction] = useApplyVehicleActionMutation();
  const form = useForm({
    resolver: zodResolver(listingSchema),
    mode: 'onTouched',
    // A refetch updates only the fields that have not been edited here.
    values: useMemo(() => buildListingValues(vehicle), [vehicle]),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { isDirty, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const allowedActions = vehicle?.allowed_actions ?? ['list'];

  async function saveVehicle(vehicleUpdate: VehicleUpdate, action?: VehicleAction) {
    if (!vehicle) {
      await createVehicle({ vehicleCreate: { ...vehicleUpdate, status: action ? 'listed' : 'draft' } }).unwrap();
      return;
    }
    if (isDirty) await updateVehicle({ vehicleId: vehicle.id, vehicleUpdate }).unwrap();
    if (action) await applyAction({ vehicleId: vehicle.id, action }).unwrap();
  }

  function submitVehicle(action?: VehicleAction) {
    return form.handleSubmit(async (values) => {
      try {
        await saveVehicle(values, action);
        showToast(t(`staff.inventory.done.${action ?? 'save'}`));
        allowLeaving();
        navigation.goBack();
      } catch (error) {
        showSubmitError(form, error);
      }
    })();
  }

  async function confirmArchive() {
    const isConfirmed = await confirm({
      title: t('staff.inventory.archiveTitle'),
      message: t('staff.inventory.archiveMessage'),
      confirmLabel: t('staff.inventory.action.archive'),
      isDestructive: true,
    });
    if (isConfirmed) await submitVehicle('archive');
  }

  const canList = allowedActions.includes('list');
  const actionProps = { isDisabled: isSubmitting, requiresNetwork: true };
  // With large text it follows the fields, because two stacked buttons and the keyboard would hide the form.
  const saveButton = canList && (
    <Button
      {...actionProps}
      variant="outline"
      label={t(vehicle ? 'common.save' : 'staff.inventory.saveDraft')}
      onPress={() => submitVehicle()}
    />
  );
  return (
    <Screen
      title={t(vehicle ? 'staff.inventory.edit' : 'staff.inventory.add')}
      background="surface"
      headerAction={vehicle && <InventoryStatusChip status={vehicle.status} />}
      footer={
        <>
          <SubmitError control={form.control} mentionsFieldErrors />
          <ButtonRow>
            {!hasLargeText && saveButton}
            <Button
              label={t(canList ? 'staff.inventory.action.list' : 'common.saveChanges')}
              onPress={() => submitVehicle(canList ? 'list' : undefined)}
              isLoading={isSubmitting}
              requiresNetwork
            />
          </ButtonRow>
        </>
      }
    >
      <FormProvider {...form}>
        <ListingFields orderedVehicle={vehicle?.has_active_order ? vehicle : undefined} />
      </FormProvider>
      {hasLargeText && saveButton}
      {allowedActions.includes('unlist') && (
        <Button
          {...actionProps}
          variant="text"
          icon="eye-off-outline"
          label={t('staff.inventory.action.unlist')}
          onPress={() => submitVehicle('unlist')}
        />
      )}
      {allowedActions.includes('archive') && (
        <Button
          {...actionProps}
          variant="dangerText"
          icon="archive-outline"
          label={t('staff.inventory.action.archive')}
          onPress={confirmArchive}
        />
      )}
    </Screen>
  );
}
