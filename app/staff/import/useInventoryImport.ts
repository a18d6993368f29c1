import { useState } from 'react';

import { api, type ImportCounts, type ImportReport } from '@/api/generated/endpoints';
import { useDevice } from '@/device';
import type { LocalFile } from '@/device/files';
import { useAppDispatch } from '@/store/hooks';
import { uploadFile } from '@/store/uploads';

const IMPORT_URL = '/staff/inventory-imports';
// Android's file providers give a CSV file any of these types.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

type ImportState =
  | { step: 'choose' }
  | { step: 'preview'; file: LocalFile; report: ImportReport }
  | { step: 'done'; counts: ImportCounts };

/** The server keeps nothing from a preview, so confirming sends the file again. */
export function useInventoryImport() {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const [state, setState] = useState<ImportState>({ step: 'choose' });
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runRequest(request: () => Promise<void>) {
    setIsPending(true);
    setError(null);
    await request().catch(setError);
    setIsPending(false);
  }

  function previewFile() {
    return runRequest(async () => {
      const file = await files.pick(CSV_MIME_TYPES);
      if (!file) return;
      setState({ step: 'choose' });
      setState({
        step: 'preview',
        file,
        report: await dispatch(uploadFile<ImportReport>(`${IMPORT_URL}/preview`, file)),
      });
    });
  }

  function importFile(file: LocalFile) {
    return runRequest(async () => {
      setState({ step: 'done', counts: await dispatch(uploadFile<ImportCounts>(IMPORT_URL, file)) });
      dispatch(api.util.invalidateTags(['vehicles']));
    });
  }

  return { state, isPending, error, previewFile, importFile };
}
