import { fireEvent, screen } from '@testing-library/react-native';

import { logEntry } from 'dev/testing/entrySteps';
import { buildEntry, buildUser } from 'dev/testing/factories';
import { buildSentQuotation } from 'dev/testing/quotationFactories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, openTab, pressButton } from 'dev/testing/steps';

const user = buildUser();
const SUGGESTION = 'Use Mei Tan · Cedar Hotels';

function renderWithCustomer(overrides = {}) {
  return renderApp({
    user,
    arrange: ({ api }) => {
      const names = { contactName: 'Mei Tan', company: 'Cedar Hotels' };
      api.records.entries.save(buildEntry(user, { ...names, ...overrides }));
      api.records.quotations.save(buildSentQuotation(user));
    },
  });
}

async function typeContact(text) {
  await pressButton('Log entry');
  await fillFields({ 'Contact name': text });
}

it('fills the contact and the company from a contact suggestion', async () => {
  await renderWithCustomer();

  await typeContact('mei');
  await pressButton(SUGGESTION);

  expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Mei Tan');
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Cedar Hotels');
  expect(screen.queryByLabelText('Suggestions')).toBeNull();
});

it('keeps a typed contact when a company is picked', async () => {
  await renderWithCustomer();

  await typeContact('Raj');
  await fillFields({ Company: 'ced' });
  await pressButton(/^Use Cedar Hotels/);

  expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Raj');
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Cedar Hotels');
});

it('closes the suggestions when the field is left', async () => {
  await renderWithCustomer();
  await typeContact('mei');
  await screen.findByRole('button', { name: SUGGESTION });

  fireEvent(screen.getByLabelText('Contact name'), 'endEditing');

  expect(screen.queryByLabelText('Suggestions')).toBeNull();
});

it('suggests a customer that only the server has', async () => {
  const { api } = await renderWithCustomer();
  await screen.findByText('Cedar Hotels');
  api.holdRequests('GET /entries');
  api.records.entries.save(
    buildEntry(user, {
      contactName: 'Olga Berg',
      company: 'Fjord Fish',
      occurredAt: '2020-01-01T09:00:00Z',
    }),
  );

  await typeContact('olga');

  expect(await screen.findByText('Olga Berg')).toBeOnTheScreen();
});

it('suggests a contact that is only in the outbox', async () => {
  const { device } = await renderApp({ user });
  await device.setOnline(false);
  await logEntry('Olga Berg');

  await pressButton('Add entry');
  await fillFields({ 'Contact name': 'ber' });

  expect(
    await screen.findByRole('button', { name: 'Use Olga Berg' }),
  ).toBeOnTheScreen();
});

it('fills the e-mail in the quote builder', async () => {
  await renderWithCustomer();

  await pressButton('New quote');
  await fillFields({ 'Customer name': 'ced' });
  await pressButton('Use Cedar Hotels · mei@cedar.example');

  expect(
    screen.getByLabelText('Edit customer: Cedar Hotels, mei@cedar.example'),
  ).toBeOnTheScreen();
});

it("drops the previous customer's e-mail when the next one has none", async () => {
  await renderWithCustomer({ company: 'Fjord Fish' });
  await pressButton('New quote');
  await fillFields({ 'Customer name': 'ced' });
  await pressButton(/^Use Cedar Hotels/);

  await pressButton(/^Edit customer/);
  await fillFields({ 'Customer name': 'fjo' });
  await pressButton(/^Use Fjord Fish/);

  expect(screen.getByLabelText('Customer e-mail')).toHaveDisplayValue('');
});

it('finds the company by its contact in the feedback form', async () => {
  await renderWithCustomer();

  await openTab('Feedback');
  await fillFields({ Customer: 'mei' });
  await pressButton('Use Cedar Hotels · Mei Tan');

  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Cedar Hotels');
});
