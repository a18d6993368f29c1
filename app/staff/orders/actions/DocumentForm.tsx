import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type StaffOrderDetail, useAttachOrderDocumentMutation } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { InfoRow } from '@/components/InfoRow';
import { useDevice } from '@/device';
import type { LocalFile } from '@/device/files';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useMediaUpload } from '@/hooks/useMediaUpload';
import { createTextSchema } from '@/utils/fieldSchemas';

import { OrderActionForm } from './OrderActionForm';

const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/heic'];

const schema = z.object({
  key: z.string().min(1, { error: () => translate('orders.staff.form.fileRequired') }),
  title: createTextSchema(limits.OrderDocumentRequest.title),
});

export function DocumentForm({ order }: { order: StaffOrderDetail }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [attachDocument] = useAttachOrderDocumentMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { key: '', title: '' } });
  const { field: keyField, fieldState } = useController({ control: form.control, name: 'key' });
  const [file, setFile] = useState<LocalFile>();
  const upload = useMediaUpload(keyField.value ? undefined : file, 'document', keyField.onChange);

  async function pickFile() {
    const pickedFile = await files.pick(DOCUMENT_TYPES);
    if (!pickedFile) return;
    setFile(pickedFile);
    keyField.onChange('');
  }

  return (
    <OrderActionForm
      order={order}
      action="edit_documents"
      form={form}
      sendRequest={(orderDocumentRequest) => attachDocument({ orderId: order.id, orderDocumentRequest }).unwrap()}
    >
      <TextField control={form.control} name="title" label={t('orders.staff.form.documentTitle')} />
      {file && keyField.value ? <InfoRow icon="check" tone="success" title={file.name} /> : null}
      <Field
        hint={t('orders.staff.form.fileHint')}
        errorMessage={upload.status === 'failed' ? getErrorMessage(upload.error) : fieldState.error?.message}
      >
        <Button
          variant="outline"
          icon="paperclip"
          label={t(file ? 'orders.staff.form.changeFile' : 'orders.staff.form.chooseFile')}
          onPress={pickFile}
          isLoading={upload.status === 'uploading'}
        />
      </Field>
      {upload.status === 'failed' && <Button variant="text" label={t('common.retry')} onPress={upload.retry} />}
    </OrderActionForm>
  );
}
