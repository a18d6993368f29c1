import { createContext, use } from 'react';

import type { IconName } from '@/constants/icons';

type DialogText = { title: string; message?: string; cancelLabel?: string };

export type ChoiceOptions<Value> = DialogText & {
  choices: { label: string; value: Value; icon?: IconName; variant?: 'primary' | 'danger' | 'outline' }[];
};

export type Feedback = {
  showToast: (message: string) => void;
  /** Resolves to the chosen value, or to null when the dialog is dismissed. */
  choose: <Value>(options: ChoiceOptions<Value>) => Promise<Value | null>;
  /** Asks once before a destructive or money-moving action. */
  confirm: (options: DialogText & { confirmLabel: string; isDestructive?: boolean }) => Promise<boolean>;
};

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback was called outside FeedbackProvider');
  return feedback;
}
