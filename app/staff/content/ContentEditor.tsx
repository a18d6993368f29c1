import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type ContentDetail,
  type ContentFormat,
  useApplyContentActionMutation,
  useCreateContentItemMutation,
  useDeleteContentItemMutation,
  useUpdateContentItemMutation,
} from '@/api/generated/endpoints';
import { ContentView } from '@/components/content/ContentView';

import { contentSchema } from './contentSchema';
import { buildContentValues, buildEmptyValues } from './contentValues';
import { PublicationEditor } from '../publication/PublicationEditor';
import { ContentFields } from './fields/ContentFields';

export function ContentEditor({ format, item }: { format: ContentFormat; item?: ContentDetail }) {
  const { t } = useTranslation();
  const [createItem] = useCreateContentItemMutation();
  const [updateItem] = useUpdateContentItemMutation();
  const [applyAction] = useApplyContentActionMutation();
  const [deleteItem] = useDeleteContentItemMutation();
  const form = useForm({
    resolver: zodResolver(contentSchema),
    mode: 'onTouched',
    // A refetch updates only the fields that have not been edited here.
    values: useMemo(() => (item ? buildContentValues(item) : buildEmptyValues(format)), [format, item]),
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });

  return (
    <PublicationEditor
      title={t(`learn.format.${format}.singular`)}
      form={form}
      record={item}
      requests={{
        createDraft: (contentInput) => createItem({ contentInput }).unwrap(),
        updateRecord: (contentId, contentInput) => updateItem({ contentId, contentInput }).unwrap(),
        applyAction: (contentId, action) => applyAction({ contentId, action }).unwrap(),
        deleteDraft: (contentId) => deleteItem({ contentId }).unwrap(),
      }}
      renderPreview={(content) => <ContentView content={content} />}
    >
      <ContentFields format={format} />
    </PublicationEditor>
  );
}
