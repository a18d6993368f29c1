import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type DefaultValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftValuesChanged, selectSellDraft, type SellDraftValues } from '@/store/sellDraftSlice';

/** Returns the form of one step, which starts from the draft and saves every change to it. */
export function useDraftForm<Values extends Partial<SellDraftValues>, Output>(schema: z.ZodType<Output, Values>) {
  const dispatch = useAppDispatch();
  const { values } = useAppSelector(selectSellDraft);
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: values as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The store freezes what it receives, and the form goes on mutating its own values.
        callback: (state) => dispatch(draftValuesChanged(structuredClone(state.values))),
      }),
    [form, dispatch],
  );

  return form;
}
