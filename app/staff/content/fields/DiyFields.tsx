import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits';
import { ChipsField } from '@/components/form/ChipsField';
import { TextField } from '@/components/form/TextField';

import { useContentForm } from '../contentSchema';
import { ImageField, LineField, ParagraphField } from './inputs';
import { PartList } from './PartList';

export function DiyFields() {
  const { t } = useTranslation();
  const { control } = useContentForm();
  return (
    <>
      <ChipsField
        control={control}
        name="body.difficulty"
        label={t('learn.editor.diy.difficulty')}
        options={limits.DiyBody.difficulty.enum.map((value) => ({ value, label: t(`learn.diy.difficulty.${value}`) }))}
      />
      <TextField
        control={control}
        name="body.duration_minutes"
        label={t('learn.editor.diy.duration')}
        inputMode="numeric"
      />
      <ParagraphField name="body.tools" label={t('learn.editor.diy.tools')} hint={t('learn.editor.onePerLine')} />
      <ParagraphField name="body.safety_note" label={t('learn.editor.diy.safetyNote')} />
      <PartList
        name="body.steps"
        title={t('learn.editor.diy.title')}
        addLabel={t('learn.editor.diy.add')}
        maxCount={limits.DiyBody.steps.maxItems}
        createPart={() => ({ title: '', text: '', image_key: [] })}
        getLabel={(index) => t('learn.editor.diy.stepLabel', { position: index + 1 })}
        renderFields={(index) => (
          <>
            <LineField name={`body.steps.${index}.title`} label={t('learn.editor.diy.stepTitle')} />
            <ParagraphField name={`body.steps.${index}.text`} label={t('learn.editor.diy.stepText')} />
            <ImageField name={`body.steps.${index}.image_key`} label={t('learn.editor.optionalPicture')} />
          </>
        )}
      />
    </>
  );
}
