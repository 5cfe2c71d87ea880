import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildUser } from 'dev/testing/factories';
import { buildDraft, buildSentQuotation } from 'dev/testing/quotationFactories';
import { renderApp } from 'dev/testing/renderApp';

const user = buildUser();

async function renderChipLabels(quotations) {
  await renderApp({
    user,
    arrange: ({ api }) =>
      quotations.forEach(quotation => api.records.quotations.save(quotation)),
  });
  const chips = await screen.findAllByText(/quoted this month$/);
  return chips.map(chip => chip.props.children);
}

it('shows one sum per currency', async () => {
  const labels = await renderChipLabels([
    buildSentQuotation(user),
    buildSentQuotation(user),
    buildSentQuotation(user, { currency: 'EUR' }),
  ]);

  expect(labels).toEqual(['€50 quoted this month', '$100 quoted this month']);
});

it('leaves out drafts, withdrawn quotations and earlier months', async () => {
  const sentAt = dayjs().subtract(1, 'month').toISOString();

  const labels = await renderChipLabels([
    buildSentQuotation(user),
    buildDraft(user),
    buildSentQuotation(user, { outcome: 'withdrawn' }),
    buildSentQuotation(user, { sentAt }),
  ]);

  expect(labels).toEqual(['$50 quoted this month']);
});
