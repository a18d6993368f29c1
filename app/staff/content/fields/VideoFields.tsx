import { useTranslation } from 'react-i18next';

import { ParagraphField, UrlField } from './inputs';

export function VideoFields() {
  const { t } = useTranslation();
  return (
    <>
      <UrlField name="body.video_id" label={t('learn.editor.video.url')} hint={t('learn.editor.video.urlHint')} />
      <ParagraphField
        name="body.transcript"
        label={t('learn.editor.video.transcript')}
        hint={t('learn.editor.video.transcriptHint')}
      />
    </>
  );
}
