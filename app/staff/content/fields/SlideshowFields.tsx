import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';

import { ImageField, LineField } from './inputs';
import { PartList } from './PartList';

export function SlideshowFields() {
  const { t } = useTranslation();
  return (
    <PartList
      name="body.slides"
      title={t('learn.editor.slideshow.title')}
      addLabel={t('learn.editor.slideshow.add')}
      maxCount={limits.SlideshowBody.slides.maxItems}
      createPart={() => ({ image_key: [], title: '', caption: '' })}
      getLabel={(index) => t('learn.editor.slideshow.slideLabel', { position: index + 1 })}
      renderFields={(index) => (
        <>
          <ImageField name={`body.slides.${index}.image_key`} label={t('learn.editor.picture')} />
          <LineField name={`body.slides.${index}.title`} label={t('learn.editor.slideshow.slideTitle')} />
          <LineField name={`body.slides.${index}.caption`} label={t('learn.editor.slideshow.caption')} />
        </>
      )}
    />
  );
}
