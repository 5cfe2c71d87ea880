import { expect, test } from './support/fixtures';
import { createEntry, listRecords } from './support/records';
import { pressButton, setOnline } from './support/steps';

test('a follow-up answered offline is closed after reconnecting', async ({
  salesperson,
  salespersonPage: page,
}) => {
  await createEntry(salesperson, { followUpAt: new Date().toISOString() });
  await expect(page.getByText('1 follow-up due')).toBeVisible();
  await setOnline(page, false);

  await pressButton(page, /^Harbour Foods/);
  await pressButton(page, 'Log the follow-up');
  await pressButton(page, 'Save entry');
  await expect(page.getByText('0 follow-ups due')).toBeVisible();
  await setOnline(page, true);

  await expect
    .poll(() => listRecords(salesperson, '/entries'))
    .toMatchObject([
      { company: 'Harbour Foods', followUpAt: null },
      { company: 'Harbour Foods', followUpDoneAt: expect.any(String) },
    ]);
});
