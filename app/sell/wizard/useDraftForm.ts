import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type Resolver, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftValuesChanged, selectSellDraft, type SellDraftValues } from '@/store/sellDraftSlice';

/** Returns a form over the whole draft that checks one step's `schema`, and saves every change to the draft. */
export function useDraftForm(schema: z.ZodType<object, Partial<SellDraftValues>>) {
  const dispatch = useAppDispatch();
  const { values } = useAppSelector(selectSellDraft);
  const resolver = zodResolver(schema) as unknown as Resolver<SellDraftValues>;
  const form = useForm({ resolver, mode: 'onTouched', defaultValues: values });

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
