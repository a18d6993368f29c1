import { useTranslation } from 'react-i18next';

import { ImageField, ParagraphField } from './inputs';

export function InfographicFields() {
  const { t } = useTranslation();
  return (
    <>
      <ImageField name="body.image_key" label={t('learn.editor.infographic.picture')} />
      <ParagraphField
        name="body.description"
        label={t('learn.editor.infographic.description')}
        hint={t('learn.editor.infographic.descriptionHint')}
      />
    </>
  );
}
