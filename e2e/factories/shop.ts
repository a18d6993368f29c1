import type { AreaInspection, ConditionReport, InventoryVehicle } from '@/api/generated/endpoints';
import { type TestUser, uploadTestPhoto } from '@/e2e/support/testApi';

export function setVehiclePrice(staff: TestUser, vehicle: InventoryVehicle, priceCents: number) {
  return staff.client.put(`/staff/vehicles/${vehicle.id}`, { ...vehicle, price_cents: priceCents });
}

/** Returns a report with a note on the tires, no lights, and a scratch on the chassis. */
export async function createConditionReport(staff: TestUser): Promise<ConditionReport> {
  const passed: AreaInspection = { is_applicable: true, note: '', flaws: [] };
  const flaw = { description: 'Scratch on the tank', photo_key: await uploadTestPhoto(staff, 'vehicle_photo') };
  return {
    tires: { ...passed, note: '80% tread' },
    brakes: passed,
    controls: passed,
    lights: { ...passed, is_applicable: false },
    fluids: passed,
    chassis: { ...passed, flaws: [flaw] },
  };
}
