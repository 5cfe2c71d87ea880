import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildUser } from 'dev/testing/factories';
import {
  buildDraft,
  buildItem,
  buildSentQuotation,
} from 'dev/testing/quotationFactories';
import { renderQuotesTab } from 'dev/testing/quotationSteps';
import { fillFields, pressButton, pressRadio } from 'dev/testing/steps';

const user = buildUser();
const quotations = [
  buildSentQuotation(user, { outcome: 'accepted' }),
  buildDraft(user, {
    customerName: 'Lindqvist Marine',
    items: [buildItem({ description: 'Café filter' })],
  }),
];

async function waitForCustomers(expectedNames) {
  await waitFor(() =>
    expect(
      screen
        .queryAllByText(/^(Cedar Hotels|Lindqvist Marine)$/)
        .map(text => text.props.children),
    ).toEqual(expectedNames),
  );
}

it('shows the number, total, status and outcome of a quotation', async () => {
  await renderQuotesTab(user, quotations);

  expect(
    await screen.findByRole('button', { name: /^Cedar Hotels/ }),
  ).toHaveTextContent('Cedar HotelsQ-2027-0042$50.00Sent · Accepted');
});

it('filters by status', async () => {
  await renderQuotesTab(user, quotations);

  await pressButton('Status: All statuses');
  await pressRadio('Draft');

  await waitForCustomers(['Lindqvist Marine']);
});

it('filters by outcome', async () => {
  await renderQuotesTab(user, quotations);

  await pressButton('Outcome: All outcomes');
  await pressRadio('Accepted');

  await waitForCustomers(['Cedar Hotels']);
});

it('searches item text offline, without accents', async () => {
  const { device } = await renderQuotesTab(user, quotations);
  await screen.findByText('Cedar Hotels');
  device.setOnline(false);

  await fillFields({ 'Customer, number or item': 'cafe' });

  await waitForCustomers(['Lindqvist Marine']);
});

it('has quotations beyond the first page offline', async () => {
  const sentAt = dayjs().subtract(80, 'day').toISOString();
  const { device } = await renderQuotesTab(user, [
    ...Array.from({ length: 30 }, () => buildDraft(user)),
    buildSentQuotation(user, { customerName: 'Lindqvist Marine', sentAt }),
  ]);
  await waitFor(() =>
    expect([...device.storedValues.values()].join()).toContain('Lindqvist'),
  );
  device.setOnline(false);

  await fillFields({ 'Customer, number or item': 'Q-2027-0042' });

  await waitForCustomers(['Lindqvist Marine']);
});

it('deletes a draft from its menu', async () => {
  await renderQuotesTab(user, quotations);

  await pressButton('Actions for Lindqvist Marine');
  await pressButton('Delete');
  await pressButton('Delete draft');

  await waitForCustomers(['Cedar Hotels']);
});

it('offers no Delete for a sent quotation', async () => {
  await renderQuotesTab(user, quotations);

  await pressButton('Actions for Cedar Hotels');

  await screen.findByRole('button', { name: 'Duplicate' });
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
