import { screen } from '@testing-library/react-native';

import type { Schemas } from './api/route';
import type { Phone } from './createPhone';
import { renderApp, type RenderedApp } from './renderApp';
import { fillFields, openTab, pressButton } from './steps';

/** Starts the app on the Quotes tab, with `quotations` on the server. */
export async function renderQuotesTab(
  user: Schemas['User'],
  quotations: Schemas['Quotation'][] = [],
  arrange?: (phone: Phone) => void,
): Promise<RenderedApp> {
  const app = await renderApp({
    user,
    arrange(phone) {
      quotations.forEach(record => phone.api.records.quotations.save(record));
      arrange?.(phone);
    },
  });
  await openTab('Quotes');
  return app;
}

/** Opens a draft in the builder, or another quotation on its detail screen. */
export async function renderQuotation(
  user: Schemas['User'],
  quotation: Schemas['Quotation'],
  arrange?: (phone: Phone) => void,
): Promise<RenderedApp> {
  const app = await renderQuotesTab(user, [quotation], arrange);
  await pressButton(new RegExp(`^${quotation.customerName}`));
  await screen.findByLabelText(/^Total: /);
  return app;
}

export async function renderNewQuotation(
  user: Schemas['User'],
  arrange?: (phone: Phone) => void,
): Promise<RenderedApp> {
  const app = await renderQuotesTab(user, [], arrange);
  await screen.findByText('No quotations yet');
  await pressButton('New quote');
  await screen.findByLabelText('Customer name');
  return app;
}

export async function addCustomItem(
  valuesByLabel: Record<string, string>,
): Promise<void> {
  await pressButton('Add item');
  await pressButton(/^Custom item/);
  await fillFields({ Description: 'Installation', ...valuesByLabel });
}
