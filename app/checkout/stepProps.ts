import type { OrderPreview } from '@/api/generated/endpoints';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';

import type { Checkout } from './useCheckout';
import type { OrderSubmission } from './useOrderSubmission';

export type StepProps = Pick<ScreenHeaderProps, 'progress'> & {
  checkout: Checkout;
  preview: OrderPreview;
  submission: OrderSubmission;
};
