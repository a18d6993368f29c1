import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { VehicleSummary } from '@/api/generated/endpoints';
import { PagedList, type PagedQuery } from '@/components/PagedList';

import { VehicleCard, VehicleCardsSkeleton } from './VehicleCard';

type Props = { query: PagedQuery<VehicleSummary>; emptyState: ReactNode; header?: ReactElement };

export function VehicleList({ query, ...listProps }: Props) {
  const pages = query.currentData?.pages;
  const pagePricesByIndex = useMemo(
    () =>
      (pages ?? []).flatMap(({ items }) => {
        const pagePricesCents = items.map((vehicle) => vehicle.price_cents);
        return items.map(() => pagePricesCents);
      }),
    [pages],
  );

  return (
    <PagedList
      {...listProps}
      query={query}
      renderItem={(vehicle, index) => (
        <VehicleCard vehicle={vehicle} pagePricesCents={pagePricesByIndex[index] ?? [vehicle.price_cents]} />
      )}
      skeleton={<VehicleCardsSkeleton />}
    />
  );
}
