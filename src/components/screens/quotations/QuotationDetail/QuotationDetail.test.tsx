import { screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from 'dev/testing/catalogFactories';
import { buildUser } from 'dev/testing/factories';
import {
  buildEvent,
  buildItem,
  buildSentQuotation,
} from 'dev/testing/quotationFactories';
import { renderQuotation } from 'dev/testing/quotationSteps';
import { fillFields, pressButton, pressRadio } from 'dev/testing/steps';

const user = buildUser();

it('hands the PDF to the share sheet under its number', async () => {
  const { device } = await renderQuotation(user, buildSentQuotation(user));

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([{ name: 'Q-2027-0042.pdf' }]),
  );
});

it('opens a sent PDF again offline', async () => {
  const { device } = await renderQuotation(user, buildSentQuotation(user));
  await pressButton('View PDF');
  await screen.findByTestId('pdf-view');
  await pressButton('Back');
  device.setOnline(false);

  await pressButton('View PDF');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

describe('Duplicate', () => {
  const product = buildProduct({ unitPrice: '120.00' });
  const quotation = buildSentQuotation(user, {
    items: [buildItem({ productId: product.id, unitPrice: '100.00' })],
  });

  it('tells which prices changed', async () => {
    await renderQuotation(user, quotation, ({ api }) =>
      api.records.products.save(product),
    );

    await pressButton('Duplicate');

    await screen.findByText('1 price changed');
    expect(screen.getByText('Was $100.00, now $120.00')).toBeOnTheScreen();
  });

  it('tells which products have left the catalogue', async () => {
    await renderQuotation(user, quotation);

    await pressButton('Duplicate');

    expect(
      await screen.findByText(/^No longer in the catalogue/),
    ).toBeOnTheScreen();
  });

  it('creates one draft when it is repeated after a lost response', async () => {
    const { api } = await renderQuotation(user, quotation);
    api.loseNextResponse('POST /quotations/{id}/duplicate');
    await pressButton('Duplicate');
    await screen.findByText(/^Can't reach the server/);

    await pressButton('Duplicate');

    await screen.findByRole('heading', { name: 'Edit draft' });
    expect(api.records.quotations.list()).toHaveLength(2);
  });
});

describe('outcome', () => {
  it("shows the customer's decision live", async () => {
    const quotation = buildSentQuotation(user);
    const { api } = await renderQuotation(user, quotation);
    await waitFor(() => expect(api.sockets.connectedCount).toBe(1));

    api.records.quotations.save({
      ...quotation,
      outcome: 'accepted',
      history: [buildEvent('accepted', { signerName: 'Mei Tan' })],
    });
    api.sockets.emitEvent('quote.updated', quotation.id);

    await screen.findByText('Accepted by Mei Tan');
    expect(screen.getByText('Accepted')).toBeOnTheScreen();
  });

  it('is recorded with a note', async () => {
    await renderQuotation(user, buildSentQuotation(user));

    await pressButton('Set outcome');
    await pressRadio('Declined');
    await fillFields({ Note: 'Over budget' });
    await pressButton('Save outcome');

    await screen.findByText('Marked as declined');
    expect(screen.getByText('“Over budget”')).toBeOnTheScreen();
  });

  it('can be corrected to undecided', async () => {
    const quotation = buildSentQuotation(user, { outcome: 'accepted' });
    await renderQuotation(user, quotation);

    await pressButton('Set outcome');
    await pressRadio('Undecided');
    await pressButton('Save outcome');

    expect(await screen.findByText('Marked as undecided')).toBeOnTheScreen();
  });

  it('keeps the note when saving fails', async () => {
    const { device } = await renderQuotation(user, buildSentQuotation(user));
    await pressButton('Set outcome');
    await fillFields({ Note: 'By phone' });
    device.setOnline(false);

    await pressButton('Save outcome');

    await screen.findByText("You're offline");
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('By phone');
  });

  it('leaves no further action after a withdrawal', async () => {
    await renderQuotation(user, buildSentQuotation(user));

    await pressButton('Withdraw');
    await pressButton('Withdraw quotation');

    await screen.findByText(/^Its link is closed/);
    expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
  });
});
