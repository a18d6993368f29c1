import type { Address } from '@/api/generated/endpoints';
import { formatMultilineAddress, formatPhoneNumber } from '@/components/form/addressSchema';
import { InfoRow } from '@/components/InfoRow';

import { CallButton } from './CallButton';

/** A delivery or pickup address, with a button that calls its contact. */
export function AddressRow({ address }: { address: Address }) {
  return (
    <InfoRow
      icon="map-marker-outline"
      title={address.name}
      description={`${formatMultilineAddress(address)}\n${formatPhoneNumber(address.phone)}`}
      trailing={<CallButton contact={address} />}
    />
  );
}
