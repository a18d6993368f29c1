import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type ProfileDetail, useGetProfileQuery, useUpdateProfileMutation } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { SubmitError } from '@/components/form/SubmitError';
import { TextField } from '@/components/form/TextField';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showSubmitError } from '@/hooks/errorMessages';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { createOptionalSchema, createTextSchema } from '@/utils/fieldSchemas';
import { knownZipSchema } from '@/utils/knownZipSchema';

const profileSchema = z.object({
  name: createTextSchema(limits.ProfileChanges.name),
  home_zip: createOptionalSchema(knownZipSchema),
});

export function EditProfileScreen() {
  const { t } = useTranslation();
  const query = useGetProfileQuery();
  return (
    <QueryScreen query={query} title={t('account.profile.edit')}>
      {(profile) => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}

function ProfileForm({ profile }: { profile: ProfileDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
    defaultValues: { name: profile.name, home_zip: profile.home_zip ?? '' },
  });
  const { isDirty, isSubmitting } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const submit = form.handleSubmit(async (profileChanges) => {
    const { error } = await updateProfile({ profileChanges });
    if (error) return showSubmitError(form, error);
    showToast(t('account.profile.saved'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('account.profile.edit')}
      background="surface"
      footer={
        <>
          <SubmitError control={form.control} />
          <Button
            label={t('common.saveChanges')}
            onPress={submit}
            isDisabled={!isDirty}
            isLoading={isSubmitting}
            requiresNetwork
          />
        </>
      }
    >
      <Stack gap="xl">
        <TextField
          control={form.control}
          name="name"
          label={t('account.profile.name')}
          hint={t('account.profile.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('home_zip')}
        />
        <TextField
          control={form.control}
          name="home_zip"
          label={t('account.profile.homeZip')}
          hint={t('account.profile.homeZipHint')}
          inputMode="numeric"
          autoComplete="postal-code"
        />
        <Field label={t('auth.email')} hint={t('account.profile.emailHint')}>
          <Text variant="bodyStrong">{profile.email}</Text>
        </Field>
      </Stack>
    </Screen>
  );
}
