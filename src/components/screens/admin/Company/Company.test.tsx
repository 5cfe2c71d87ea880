import { screen } from '@testing-library/react-native';

import { buildOrganization } from 'dev/testing/catalogFactories';
import { buildManager } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, openAdminScreen, pressButton } from 'dev/testing/steps';

function renderOrganization(overrides = {}) {
  return renderApp({
    user: buildManager(),
    arrange: ({ api }) =>
      api.records.organizations.save(buildOrganization(overrides)),
  });
}

async function openCompany() {
  const app = await renderOrganization();
  await openAdminScreen('Company');
  return app;
}

it('requires a new organization to choose its currency', async () => {
  await renderOrganization({ name: null });
  await openAdminScreen('Company');

  await pressButton('Save company');

  expect(await screen.findByText('Currency is required')).toBeOnTheScreen();
});

it('saves the time zone and the quotation defaults', async () => {
  const { api } = await openCompany();

  await fillFields({ Tax: '7,5', 'Valid for': '14' });
  await pressButton(/^Time zone: /);
  await pressButton(/Oslo/);
  await pressButton('Save company');

  await screen.findByText('Company saved');
  expect(api.getRequests('PUT /organization')[0].body).toMatchObject({
    timeZone: 'Europe/Oslo',
    defaultTaxPct: '7.5',
    defaultValidityDays: 14,
  });
});

it('refuses a validity of zero days', async () => {
  await openCompany();

  await fillFields({ 'Valid for': '0' });
  await pressButton('Save company');

  expect(await screen.findByText('Enter 1 to 365 days')).toBeOnTheScreen();
});

it('explains why a logo was refused', async () => {
  const { api, device } = await openCompany();
  api.forceError('POST /organization/logo', 415, 'unsupported_file_type');
  device.files.selection = { name: 'logo.svg', mimeType: 'image/svg+xml' };

  await pressButton(/Add logo/);
  await pressButton('Files');

  expect(await screen.findByText(/Choose a PNG or JPG/)).toBeOnTheScreen();
});
