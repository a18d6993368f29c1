import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCreateOfferListingMutation, useGetOfferListingQuery } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { ErrorNotice } from '@/components/Notice';
import { RowsSkeleton } from '@/components/Skeleton';

/** Turns the collected vehicle of an offer into a draft listing, and afterwards links to that listing. */
export function ListingCard({ offerId }: { offerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: listing, isLoading } = useGetOfferListingQuery({ offerId });
  const [createListing, creation] = useCreateOfferListingMutation();
  const vehicleId = listing?.vehicle_id;

  async function createAndOpenListing() {
    const { data } = await createListing({ offerId });
    if (data?.vehicle_id) navigation.navigate('StaffVehicle', { vehicleId: data.vehicle_id });
  }

  if (isLoading) return <RowsSkeleton rowCount={1} />;
  if (vehicleId) {
    return (
      <Card>
        <InfoRow
          icon="garage-variant"
          tone="success"
          title={t('staff.listing.inInventory')}
          description={t('staff.listing.open')}
          onPress={() => navigation.navigate('StaffVehicle', { vehicleId })}
        />
      </Card>
    );
  }
  // Creating is idempotent, so the button is also right when the lookup failed.
  return (
    <Card>
      <InfoRow icon="garage-open-variant" title={t('staff.listing.title')} description={t('staff.listing.message')} />
      <ErrorNotice error={creation.error} />
      <Button
        variant="dark"
        label={t('staff.listing.create')}
        onPress={createAndOpenListing}
        isLoading={creation.isLoading}
        requiresNetwork
      />
    </Card>
  );
}
