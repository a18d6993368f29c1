import { useEffect, useEffectEvent, useState } from 'react';

import type { MediaPurpose } from '@/api/generated/endpoints';
import type { LocalFile } from '@/device/files';
import { useAppDispatch } from '@/store/hooks';
import { uploadMedia } from '@/store/uploads';

import { useIsOffline } from './useIsOffline';
import { useIsSignedIn } from './useSession';

type Upload =
  | { status: 'idle' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Uploads `file` as soon as the user is signed in and online. Pass undefined when there is nothing to upload. */
export function useMediaUpload(
  file: LocalFile | undefined,
  purpose: MediaPurpose,
  onUploaded: (key: string) => void,
): Upload {
  const dispatch = useAppDispatch();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<{ uri: string; error: unknown } | null>(null);
  const uri = isSignedIn && !isOffline && failure?.uri !== file?.uri ? file?.uri : undefined;

  // The callback can change during the upload, as when a form's rows are reordered.
  const reportUploaded = useEffectEvent(onUploaded);
  const startUpload = useEffectEvent((signal: AbortSignal) => {
    if (!file) return;
    dispatch(uploadMedia(file, purpose, { signal, onProgress: setProgress })).then(
      ({ key }) => reportUploaded(key),
      (error) => !signal.aborted && setFailure({ uri: file.uri, error }),
    );
  });

  // The effect depends on the URI, because a form library may clone the file object on each change.
  useEffect(() => {
    if (!uri) return;
    const controller = new AbortController();
    startUpload(controller.signal);
    return () => controller.abort();
  }, [uri]);

  if (failure && failure.uri === file?.uri)
    return { status: 'failed', error: failure.error, retry: () => setFailure(null) };
  return uri ? { status: 'uploading', progress } : { status: 'idle' };
}
