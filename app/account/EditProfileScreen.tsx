import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type ProfileDetail, useGetProfileQuery, useUpdateProfileMutation } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { TextField } from '@/components/form/TextField';
import { QueryScreen } from '@/components/QueryScreen';
import { Text } from '@/components/Text';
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
    <QueryScreen query={query} title={t('account.profile.edit')} skeleton={<FormSkeleton fieldCount={3} />}>
      {(profile) => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}

function ProfileForm({ profile }: { profile: ProfileDetail }) {
  const { t } = useTranslation();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
    defaultValues: { name: profile.name, home_zip: profile.home_zip ?? '' },
  });

  return (
    <FormScreen
      title={t('account.profile.edit')}
      form={form}
      submitLabel={t('common.saveChanges')}
      sendRequest={(profileChanges) => updateProfile({ profileChanges }).unwrap()}
      successMessage={t('account.profile.saved')}
    >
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
    </FormScreen>
  );
}
