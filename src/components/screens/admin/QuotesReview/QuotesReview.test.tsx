import { screen, waitFor } from '@testing-library/react-native';

import { buildManager, buildUser } from 'dev/testing/factories';
import { buildDraft, buildSentQuotation } from 'dev/testing/quotationFactories';
import { renderApp } from 'dev/testing/renderApp';
import { pressButton, pressRadio } from 'dev/testing/steps';

const sam = buildUser();
const priya = buildUser({ name: 'Priya Nair' });

async function renderReview() {
  const app = await renderApp({
    user: buildManager(),
    arrange({ api: { records } }) {
      [sam, priya].forEach(member => records.users.save(member));
      records.quotations.save(buildSentQuotation(sam));
      records.quotations.save(buildDraft(priya, { customerName: 'Okafor' }));
    },
  });
  await pressButton('Quotes');
  await screen.findByText('Q-2027-0042 · Sam Rivera');
  return app;
}

it('filters by member', async () => {
  await renderReview();

  await pressButton('Member: All members');
  await pressRadio('Priya Nair');

  await screen.findByText('Okafor');
  expect(screen.queryByText('Cedar Hotels')).toBeNull();
});

it('adds a new quotation live', async () => {
  const { api } = await renderReview();
  await waitFor(() => expect(api.sockets.connectedCount).toBe(1));
  const draft = buildDraft(sam, { customerName: 'Brightwell' });

  api.records.quotations.save(draft);
  api.sockets.emitEvent('quote.created', draft.id);

  expect(await screen.findByText('Brightwell')).toBeOnTheScreen();
});

it.each(['Cedar Hotels', 'Okafor'])(
  "opens a member's quotation for %s read-only",
  async customerName => {
    await renderReview();

    await pressButton(new RegExp(`^${customerName}`));

    await screen.findByRole('button', { name: 'View PDF' });
    expect(
      screen.queryByRole('button', { name: /Edit|Send again|Withdraw/ }),
    ).toBeNull();
  },
);
