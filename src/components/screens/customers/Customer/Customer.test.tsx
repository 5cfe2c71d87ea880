import { act, screen } from '@testing-library/react-native';

import { buildProduct } from 'dev/testing/catalogFactories';
import { buildEntry, buildManager, buildUser } from 'dev/testing/factories';
import { buildFeedback } from 'dev/testing/feedbackFactories';
import { buildSentQuotation } from 'dev/testing/quotationFactories';
import { renderApp } from 'dev/testing/renderApp';
import { openTab, pressButton } from 'dev/testing/steps';

const NAMES = { contactName: 'Luc Moreau', company: 'Café Lumière' };

function renderWithHistory(user = buildUser()) {
  return renderApp({
    user,
    arrange: ({ api: { records } }) => {
      records.entries.save(buildEntry(user, { ...NAMES, type: 'call' }));
      records.entries.save(
        buildEntry(user, { contactName: 'Tom Becker', company: 'Café' }),
      );
      records.quotations.save(
        buildSentQuotation(user, {
          customerName: 'CAFE LUMIERE',
          customerEmail: 'luc@lumiere.example',
        }),
      );
      records.feedback.save(
        buildFeedback(user, buildProduct(), { customerName: 'cafe lumière' }),
      );
    },
  });
}

async function openTimeline() {
  await openTab('Entries');
  await pressButton(/^Luc Moreau/);
  await pressButton('Customer history: Café Lumière');
}

function findRow(name) {
  return screen.findByRole('button', { name });
}

it('lists the records of one customer in any spelling', async () => {
  await renderWithHistory();

  await openTimeline();

  expect(await findRow(/^Call · Luc Moreau/)).toBeOnTheScreen();
  expect(await findRow(/^Q-2027-0042/)).toBeOnTheScreen();
  expect(await findRow(/^Complaint/)).toBeOnTheScreen();
  expect(screen.queryByText(/Tom Becker/)).toBeNull();
});

it('opens from a quotation', async () => {
  await renderWithHistory();

  await pressButton(/^CAFE LUMIERE/);
  await pressButton('Customer history: CAFE LUMIERE');

  expect(await findRow(/^Call · Luc Moreau/)).toBeOnTheScreen();
});

it('opens from feedback', async () => {
  await renderWithHistory();
  await openTab('Feedback');
  await openTab('My feedback');

  await pressButton(/^cafe lumière/);
  await pressButton('Customer history: cafe lumière');

  expect(await findRow(/^Call · Luc Moreau/)).toBeOnTheScreen();
});

it('shows an entry logged from it offline as Pending', async () => {
  const { device } = await renderWithHistory();
  await openTimeline();
  await findRow(/^Call · Luc Moreau/);
  await device.setOnline(false);

  await pressButton('Log entry');
  await pressButton('Save entry');

  expect(await findRow('Meeting · Luc Moreau')).toHaveTextContent(/Pending/);
});

it('starts a quotation with the name and the last address', async () => {
  await renderWithHistory();
  await openTimeline();
  await findRow(/^Q-2027-0042/);

  await pressButton('New quote');

  expect(
    await findRow('Edit customer: Café Lumière, luc@lumiere.example'),
  ).toBeOnTheScreen();
});

it("shows a manager a member's new entry live, with its owner", async () => {
  const { api } = await renderWithHistory(buildManager());
  await openTimeline();
  await findRow(/^Call · Luc Moreau/);
  const member = buildUser({ name: 'Sam Okafor' });
  const entry = buildEntry(member, { ...NAMES, notes: 'Site walk' });

  api.records.entries.save(entry);
  act(() => api.sockets.emitEvent('entry.created', entry.id));

  expect(await screen.findByText('Sam Okafor · Site walk')).toBeOnTheScreen();
});
