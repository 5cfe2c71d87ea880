import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { pressButton, setOnline } from './support/steps';

test('a follow-up answered offline is closed after reconnecting', async ({
  salesperson,
  salespersonPage: page,
}) => {
  const now = new Date().toISOString();
  await salesperson.api.put(`/entries/${randomUUID()}`, {
    type: 'call',
    contactName: 'Tom Becker',
    company: 'Harbour Foods',
    occurredAt: now,
    notes: '',
    followUpAt: now,
  });
  await expect(page.getByText('1 follow-up due')).toBeVisible();
  await setOnline(page, false);

  await pressButton(page, /^Harbour Foods/);
  await pressButton(page, 'Log the follow-up');
  await pressButton(page, 'Save entry');
  await expect(page.getByText('0 follow-ups due')).toBeVisible();
  await setOnline(page, true);

  await expect
    .poll(async () => (await salesperson.api.get('/entries')).data.items)
    .toMatchObject([
      { company: 'Harbour Foods', followUpAt: null },
      { company: 'Harbour Foods', followUpDoneAt: expect.any(String) },
    ]);
});
