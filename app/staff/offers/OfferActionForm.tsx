import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { StaffOfferDetail } from '@/api/generated/endpoints';
import { FormScreen } from '@/components/form/FormScreen';

import { StaffOfferRow } from './StaffOfferRow';

type Props<Values extends FieldValues, Output> = ComponentProps<typeof FormScreen<Values, Output, unknown>> & {
  offer: StaffOfferDetail;
  successMessage: string;
};

/** A `FormScreen` that starts with the offer's summary, which opens the offer. */
export function OfferActionForm<Values extends FieldValues, Output>({
  offer,
  children,
  ...formProps
}: Props<Values, Output>) {
  const navigation = useNavigation();
  // `popTo` replaces the form when the offer's screen is not beneath it, so Back never returns to a stale form.
  const openOffer = () => navigation.dispatch(StackActions.popTo('StaffOffer', { offerId: offer.id }));
  return (
    <FormScreen {...formProps}>
      <StaffOfferRow offer={offer} onPress={openOffer} />
      {children}
    </FormScreen>
  );
}
