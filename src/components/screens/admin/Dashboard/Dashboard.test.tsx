import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildOrganization, buildProduct } from 'dev/testing/catalogFactories';
import { buildEntry, buildManager, buildUser } from 'dev/testing/factories';
import { buildFeedback, buildStakeholder } from 'dev/testing/feedbackFactories';
import { buildItem, buildSentQuotation } from 'dev/testing/quotationFactories';
import { renderApp } from 'dev/testing/renderApp';
import { pressButton, pressRadio } from 'dev/testing/steps';
import { getRecentDayRange } from 'src/utils/dates';

const sam = buildUser({ name: 'Sam Rivera' });
const product = buildProduct();

async function openDashboard(storeRecords?) {
  const app = await renderApp({
    user: buildManager(),
    arrange({ api }) {
      api.records.users.save(sam);
      storeRecords?.(api.records);
    },
  });
  await screen.findByText('Entries per day');
  return app;
}

function buildQuotation(owner, unitPrice, overrides = {}) {
  return buildSentQuotation(owner, {
    items: [buildItem({ unitPrice })],
    ...overrides,
  });
}

function getDaysAgo(dayCount) {
  return dayjs().subtract(dayCount, 'day').toISOString();
}

async function expectQuery(api, route, expectedQuery) {
  await waitFor(() =>
    expect(api.getRequests(route).map(({ query }) => query)).toContainEqual(
      expect.objectContaining(expectedQuery),
    ),
  );
}

it('says so when a period has no entries', async () => {
  await openDashboard();

  expect(
    screen.getByText('No entries were logged in this period.'),
  ).toBeOnTheScreen();
});

it('gives the line chart a spoken summary', async () => {
  await openDashboard(({ entries }) =>
    [0, 0, 1, 40, 41].forEach(age =>
      entries.save(buildEntry(sam, { occurredAt: getDaysAgo(age) })),
    ),
  );

  expect(
    screen.getByLabelText(
      'Entries per day: 3 entries in 30 days. Up 50% on the period before. Busiest day: Today, with 2.',
    ),
  ).toBeOnTheScreen();
});

it('shows the period that the manager selects', async () => {
  await openDashboard(({ entries }) => entries.save(buildEntry(sam)));

  await pressButton('Period: 30 days');
  await pressRadio('7 days');

  expect(await screen.findByLabelText(/1 entry in 7 days/)).toBeOnTheScreen();
});

it('lists the members who have logged nothing today', async () => {
  await openDashboard(({ entries }) => entries.save(buildEntry(sam)));

  await pressButton('Members: 1/2');

  expect(
    await screen.findByRole('button', { name: 'Maya Chen' }),
  ).toBeOnTheScreen();
});

it('refetches a few times for a burst of 100 events', async () => {
  const { api } = await openDashboard();
  await waitFor(() => expect(api.sockets.connectedCount).toBe(1));
  const initialCount = api.getRequests('GET /dashboard').length;

  for (let index = 0; index < 100; index += 1) {
    api.sockets.emitEvent(
      'entry.created',
      api.records.entries.save(buildEntry(sam)).id,
    );
  }

  await screen.findByRole('button', { name: 'Entries: 100' });
  expect(
    api.getRequests('GET /dashboard').length - initialCount,
  ).toBeLessThanOrEqual(3);
});

it('shows a change that happened while another screen was open', async () => {
  const { api } = await openDashboard();
  await waitFor(() => expect(api.sockets.connectedCount).toBe(1));
  await pressButton('Entries');
  api.sockets.emitEvent(
    'entry.created',
    api.records.entries.save(buildEntry(sam)).id,
  );
  await screen.findByText(/^Dana/);

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Entries: 1' }),
  ).toBeOnTheScreen();
});

it("opens a salesperson's sent quotations of the period", async () => {
  const { api } = await openDashboard(({ quotations }) =>
    quotations.save(buildQuotation(sam, '50')),
  );

  await pressButton('Sam Rivera · 1 sent · $50.00');

  await expectQuery(api, 'GET /quotations', {
    ownerId: sam.id,
    status: 'sent',
    ...getRecentDayRange(30),
  });
});

it('shows each currency separately', async () => {
  await openDashboard(({ quotations }) => {
    quotations.save(buildQuotation(sam, '50'));
    quotations.save(buildQuotation(sam, '70', { currency: 'EUR' }));
  });

  await pressRadio('EUR');

  expect(screen.getByText('1 sent, worth €70.00')).toBeOnTheScreen();
});

it('finds the last of 200 salespeople by name', async () => {
  await openDashboard(({ users, quotations }) => {
    for (let rank = 1; rank <= 200; rank += 1) {
      const member = users.save(buildUser({ name: `Member ${rank}` }));
      quotations.save(buildQuotation(member, String(201 - rank)));
    }
  });

  await pressButton('See all 200: Quotes by salesperson');
  fireEvent.changeText(await screen.findByRole('searchbox'), '200');

  expect(
    await screen.findByRole('button', { name: 'Member 200 · 1 sent · $1.00' }),
  ).toBeOnTheScreen();
});

it('opens the feedback of a status and the period', async () => {
  const { api } = await openDashboard(({ feedback }) =>
    feedback.save(buildFeedback(sam, product)),
  );

  await pressButton('Open: 1');

  await expectQuery(api, 'GET /feedback', {
    status: 'open',
    ...getRecentDayRange(30),
  });
});

it("opens a member's overdue follow-ups", async () => {
  await openDashboard(({ entries }) => {
    entries.save(
      buildEntry(sam, { contactName: 'Ana', followUpAt: getDaysAgo(1) }),
    );
    entries.save(
      buildEntry(sam, { contactName: 'Tom', followUpAt: getDaysAgo(0) }),
    );
  });

  await pressButton('Sam Rivera · 1 overdue');

  await screen.findByText(/^Ana/);
  expect(screen.queryByText(/^Tom/)).toBeNull();
});

it('keeps the figures on screen when offline', async () => {
  const { device } = await openDashboard(({ entries }) =>
    entries.save(buildEntry(sam)),
  );

  await act(async () => device.setOnline(false));

  await screen.findByText(/^You're offline/);
  expect(screen.getByRole('button', { name: 'Entries: 1' })).toBeOnTheScreen();
});

it("does not show another period's figures when offline", async () => {
  const { device } = await openDashboard();
  await act(async () => device.setOnline(false));

  await pressButton('Period: 30 days');
  await pressRadio('Last month');

  await screen.findByText(/^These figures will load/);
  expect(screen.queryByText('Entries per day')).toBeNull();
});

it('offers Retry when the figures fail to load', async () => {
  let stopFailing;
  await renderApp({
    user: buildManager(),
    arrange({ api }) {
      stopFailing = api.forceError('GET /dashboard', 422, 'validation_failed');
    },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  stopFailing();
  fireEvent.press(retryButton);

  expect(await screen.findByText('Entries per day')).toBeOnTheScreen();
});

describe('the set-up checklist', () => {
  it('counts the steps that are done', async () => {
    await openDashboard(({ organizations }) =>
      organizations.save(buildOrganization({ name: null })),
    );

    expect(screen.getByText('1 of 4 done')).toBeOnTheScreen();
  });

  it('disappears when the last step is done', async () => {
    const { api } = await openDashboard(({ products }) =>
      products.save(product),
    );
    await screen.findByText('3 of 4 done');

    api.sockets.emitEvent(
      'stakeholder.created',
      api.records.stakeholders.save(buildStakeholder([product])).id,
    );

    await waitFor(() =>
      expect(screen.queryByText('Get set up')).not.toBeOnTheScreen(),
    );
  });
});
