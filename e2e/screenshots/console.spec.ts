import type { Page } from '@playwright/test';
import { secondsInDay } from 'date-fns/constants';

import { writeInventoryFile } from '@/e2e/factories/inventoryFiles';
import {
  createAcceptedOffer,
  createInspectingOffer,
  createSubmittedOffer,
  runStaffAction,
} from '@/e2e/factories/offers';
import { createDeliveredOrder, createPaidOrder, postBuyerAction } from '@/e2e/factories/orders';
import { createListedVehicle, generateVin } from '@/e2e/factories/vehicles';
import { expect, fillFields, press, test } from '@/e2e/support/browserTest';

async function chooseFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a CSV file');
  await (await fileChooser).setFiles(writeInventoryFile(lines).uri);
}

test('console without work, and failing', async ({ page, testApi, openApp, capture }) => {
  const staff = await testApi.signInAsStaff();
  await openApp('staff', { user: staff });
  await expect(page.getByText('All caught up')).toBeVisible();
  await capture('console-empty');
  await press(page, 'Ledger');
  await expect(page.getByText('No money moved in this period')).toBeVisible();
  await capture('console-ledger-empty');

  await page.route(`${testApi.url}/staff/work-queue*`, (route) => route.abort());
  await openApp('staff', { user: staff });
  await expect(page.getByText("That didn't load")).toBeVisible();
  await capture('console-error');
});

test('a working day', async ({ page, testApi, openApp, capture }) => {
  const [rider, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
  const overdueOrder = await createPaidOrder(rider, staff);
  await testApi.backdateRow('orders', overdueOrder.id, 7 * secondsInDay);
  await createDeliveredOrder(rider, staff);
  await postBuyerAction(rider, await createPaidOrder(rider, staff), 'cancel');
  await createSubmittedOffer(rider, { kind: 'trade', make: 'Harley-Davidson', model: 'Road Glide Special' });
  await createInspectingOffer(rider, staff, { offer_cents: 725_000, make: 'Suzuki', model: 'GSX-R1000' });
  const purchase = await createInspectingOffer(rider, staff, { lien_payoff_cents: 215_000 });
  await runStaffAction(staff, purchase, 'pass-inspection');

  await openApp('staff', { user: staff });
  await expect(page.getByText('Up next')).toBeVisible();
  await capture('console');
  await press(page, /Replies to send/);
  await capture('console-queue-filtered');
  await press(page, 'Back');
  await press(page, /^See all/);
  await capture('console-queue');
  await press(page, /Create a listing/);
  await expect(page.getByText('Ready to list')).toBeVisible();
  await capture('console-create-listing');

  await openApp('staff/search', { user: staff });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('console-search');
  await page.getByRole('searchbox').fill('rider@');
  await expect(page.getByText(overdueOrder.number)).toBeVisible();
  await capture('console-search-results');
  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await capture('console-search-empty');
  await page.route(`${testApi.url}/staff/search*`, (route) => route.abort());
  await page.getByRole('searchbox').fill('MT-09');
  await expect(page.getByText("That didn't load")).toBeVisible();
  await capture('console-search-error');

  await openApp('staff/ledger', { user: staff });
  await expect(page.getByText('Refund to card')).toBeVisible();
  await capture('console-ledger');
});

test('pricing with comparables', async ({ page, testApi, openApp, capture }) => {
  const [rider, staff] = await Promise.all([testApi.signIn(), testApi.signInAsStaff()]);
  await createAcceptedOffer(rider, staff, { model: 'MT-09', year: 2018, mileage: 14_300, offer_cents: 610_000 });
  await createPaidOrder(rider, staff);
  const offer = await createSubmittedOffer(rider, { model: 'MT-09' });
  await openApp(`staff/offers/${offer.id}`, { user: staff });
  await press(page, 'Make an offer');
  await fillFields(page, { 'Offer amount': '$64,000' });
  await page.getByText('Our typical offer').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('console-comparables');
  await press(page, 'Review offer');
  await capture('console-outlier-warning');
});

test('importing inventory', async ({ page, testApi, openApp, capture }) => {
  const staff = await testApi.signInAsStaff();
  const vehicle = await createListedVehicle(staff);
  await openApp('staff/import', { user: staff });
  await expect(page.getByText('Five columns are enough')).toBeVisible();
  await capture('console-import');
  await chooseFile(page, ['Make,Price', 'Honda,3199']);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('console-import-refused');

  await chooseFile(page, [
    'Stock Number;VIN;Year;Brand;Model;Odometer;Internet Price;Unit Cost',
    `U1;${vehicle.vin};2019;Yamaha;MT-09;8,240;$7,900;6100`,
    `U2;${generateVin()};2022;Honda;Grom;28 miles;3199 USD;2400`,
    `U3;${generateVin()};2021;Kawasaki;Ninja 400;3,120;Call for price;3900`,
    'U4;JYARN53E2KA000000;2020;Yamaha;Tracer 900;9,800;$8,250;6500',
  ]);
  await expect(page.getByText('Rows to fix')).toBeVisible();
  await capture('console-import-preview');
  await page.getByText(/^Not imported/).scrollIntoViewIfNeeded();
  await capture('console-import-rows');
  await press(page, 'Import 2 vehicles');
  await expect(page.getByText('Import finished')).toBeVisible();
  await capture('console-import-done');
});
