import type { InventoryVehicle, VehicleCreate } from '@/api/generated/endpoints';
import type { TestUser } from '@/e2e/support/testApi';
import { calculateCheckDigit } from '@/utils/vin';

let serialNumber = 0;

export function generateVin() {
  const vin = `JYARN53E0KA${String(++serialNumber).padStart(6, '0')}`;
  return `${vin.slice(0, 8)}${calculateCheckDigit(vin)}${vin.slice(9)}`;
}

/** Creates a listed "2019 Yamaha MT-09" at $8,500, unless `overrides` says otherwise. */
export function createListedVehicle(
  staff: TestUser,
  overrides: Partial<VehicleCreate> = {},
): Promise<InventoryVehicle> {
  return staff.client.post('/staff/vehicles', {
    vin: generateVin(),
    type: 'motorcycle',
    year: 2019,
    make: 'Yamaha',
    model: 'MT-09',
    mileage: 8_200,
    condition: 4,
    price_cents: 850_000,
    status: 'listed',
    ...overrides,
  });
}
