import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useAppDispatch } from '@/store/hooks';
import { zipEntered } from '@/store/rideSlice';
import { knownZipSchema } from '@/utils/knownZipSchema';

import { useDevicePositionQuery } from './deviceLocation';

const zipFormSchema = z.object({ zip: knownZipSchema });

export type ZipOriginForm = ReturnType<typeof useZipOriginForm>;

/** The form that moves the origin to a ZIP. `onSubmitted` runs once the origin has moved. */
export function useZipOriginForm(initialZip = '', onSubmitted?: () => void) {
  const dispatch = useAppDispatch();
  const { data: position } = useDevicePositionQuery();
  const form = useForm({ resolver: zodResolver(zipFormSchema), defaultValues: { zip: initialZip } });
  const submitZip = form.handleSubmit(({ zip }) => {
    dispatch(zipEntered({ zip, isPreferred: Boolean(position) }));
    onSubmitted?.();
  });
  return { control: form.control, isDirty: form.formState.isDirty, submitZip };
}
