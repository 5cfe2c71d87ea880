import { expect, test } from './support/fixtures';
import { listRecords } from './support/records';
import {
  fillFields,
  LIVE_UPDATE,
  openTab,
  pressButton,
  setOnline,
} from './support/steps';

async function saveFirstEntry(page) {
  await openTab(page, 'Entries');
  await pressButton(page, 'Add');
  await fillFields(page, {
    'Contact name': 'Dana Whitfield',
    Company: 'Harbour Foods',
  });
  await pressButton(page, 'Save entry');
}

function getEntryRow(page) {
  return page.getByRole('button', { name: 'Dana Whitfield · Harbour Foods' });
}

test("a saved meeting appears in its owner's list and live in Entries Review", async ({
  managerPage,
  salespersonPage,
}) => {
  await pressButton(managerPage, 'Entries');
  await expect(managerPage.getByText('No entries yet')).toBeVisible();

  await saveFirstEntry(salespersonPage);

  await expect(getEntryRow(managerPage)).toContainText(
    'Sam Rivera · Meeting',
    LIVE_UPDATE,
  );
  await expect(getEntryRow(salespersonPage)).toBeVisible();
});

test('an entry saved offline is pending until it syncs', async ({
  manager,
  salespersonPage: page,
}) => {
  await setOnline(page, false);
  await saveFirstEntry(page);
  await expect(getEntryRow(page)).toContainText('Pending');

  await setOnline(page, true);

  await expect(getEntryRow(page)).not.toContainText('Pending');
  expect(await listRecords(manager, '/entries')).toMatchObject([
    { contactName: 'Dana Whitfield' },
  ]);
});

test('a pending entry survives a restart without a connection', async ({
  salespersonPage: page,
}) => {
  await setOnline(page, false);
  await saveFirstEntry(page);
  await expect(getEntryRow(page)).toBeVisible();

  await page.reload();

  await openTab(page, 'Entries');
  await expect(getEntryRow(page)).toContainText('Pending');
});

test('an entry carries the location when the permission is granted', async ({
  salesperson,
  openApp,
}) => {
  const page = await openApp(salesperson, {
    permissions: ['geolocation'],
    geolocation: { latitude: 53.4808, longitude: -2.2426 },
  });

  await saveFirstEntry(page);

  await expect
    .poll(() => listRecords(salesperson, '/entries'))
    .toMatchObject([{ location: { lat: 53.4808, lng: -2.2426 } }]);
});
