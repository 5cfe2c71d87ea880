import { screen, waitFor } from '@testing-library/react-native';

import { buildUser } from 'dev/testing/factories';
import { buildDraft, buildSentQuotation } from 'dev/testing/quotationFactories';
import {
  addCustomItem,
  renderNewQuotation,
  renderQuotation,
} from 'dev/testing/quotationSteps';
import { fillFields, openTab, pressButton } from 'dev/testing/steps';

const user = buildUser();

async function waitForRecords(api, expected) {
  await waitFor(() =>
    expect(api.records.quotations.list()).toMatchObject(expected),
  );
}

it('saves a draft that has only a name', async () => {
  const { api } = await renderNewQuotation(user);
  await fillFields({ 'Customer name': 'Lindqvist Marine' });

  await pressButton('Save draft');

  await waitForRecords(api, [{ customerName: 'Lindqvist Marine', items: [] }]);
});

it('syncs a draft that was saved offline before a restart', async () => {
  const { api, device, restartApp } = await renderNewQuotation(user);
  device.setOnline(false);
  await addCustomItem({ 'Unit price': '50' });
  await pressButton('Save draft');
  await restartApp();
  await screen.findByText('Pending');

  device.setOnline(true);

  await waitForRecords(api, [{ total: '50.00' }]);
});

it('restores unsaved lines after the builder was closed', async () => {
  await renderNewQuotation(user);
  await addCustomItem({ 'Unit price': '50' });
  await pressButton('Close');

  await pressButton('New quote');

  expect(await screen.findByLabelText('Total: $50.00')).toBeOnTheScreen();
});

it('keeps one draft when it is previewed, edited and saved', async () => {
  const { api } = await renderNewQuotation(user);
  await pressButton('Preview PDF');
  await screen.findByTestId('pdf-view');
  await pressButton('Back');
  await fillFields({ 'Customer name': 'Brightwell' });

  await pressButton('Save draft');

  await waitForRecords(api, [{ customerName: 'Brightwell' }]);
});

it('deletes a draft from the builder', async () => {
  const { api } = await renderQuotation(user, buildDraft(user));

  await pressButton('Delete');
  await pressButton('Delete draft');

  await screen.findByText('No quotations yet');
  await waitForRecords(api, []);
});

it('saves an edit as a new draft when another device has sent the quotation', async () => {
  const draft = buildDraft(user);
  const { api, device } = await renderQuotation(user, draft);
  device.setOnline(false);
  await fillFields({ Tax: '10' });
  await pressButton('Save draft');
  api.records.quotations.save(buildSentQuotation(user, { id: draft.id }));
  device.setOnline(true);
  await openTab('Quotes');

  await pressButton(/Not synced/);
  await pressButton('Edit');
  await pressButton('Save draft');

  await waitForRecords(api, [
    { status: 'sent', total: '50.00' },
    { status: 'draft', total: '55.00' },
  ]);
});
