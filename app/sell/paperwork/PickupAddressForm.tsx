import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSetOfferPickupAddressMutation } from '@/api/generated/endpoints';
import { AddressFields } from '@/components/form/AddressFields';
import { addressSchema, buildAddressValues, EMPTY_ADDRESS } from '@/components/form/addressSchema';
import { FormScreen } from '@/components/form/FormScreen';
import { useProfile } from '@/hooks/useSession';

import { PaperworkHeading } from './PaperworkHeading';
import type { PaperworkFormProps } from './steps';

const pickupSchema = z.object({ address: addressSchema });

export function PickupAddressForm({ offer, progress, onSaved }: PaperworkFormProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [setPickupAddress] = useSetOfferPickupAddressMutation();
  const form = useForm({
    resolver: zodResolver(pickupSchema),
    mode: 'onTouched',
    defaultValues: {
      address: offer.pickup_address
        ? buildAddressValues(offer.pickup_address)
        : { ...EMPTY_ADDRESS, name: profile?.name ?? '', zip: offer.zip },
    },
  });

  return (
    <FormScreen
      title={t('sell.paperwork.pickup_address.title')}
      progress={progress}
      form={form}
      submitLabel={t('sell.paperwork.pickup_address.save')}
      sendRequest={({ address }) => setPickupAddress({ offerId: offer.id, address }).unwrap()}
      onSaved={onSaved}
    >
      <PaperworkHeading offer={offer} step="pickup_address" />
      <AddressFields nameLabel={t('sell.paperwork.pickup_address.name')} />
    </FormScreen>
  );
}
