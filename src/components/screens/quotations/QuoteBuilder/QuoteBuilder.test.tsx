import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildOrganization, buildProduct } from 'dev/testing/catalogFactories';
import { buildUser } from 'dev/testing/factories';
import { buildDraft, buildItem } from 'dev/testing/quotationFactories';
import {
  addCustomItem,
  renderNewQuotation,
  renderQuotation,
} from 'dev/testing/quotationSteps';
import { fillFields, pressButton, selectOption } from 'dev/testing/steps';

const user = buildUser();

function buildDraftWithLines(lineCount) {
  const items = Array.from({ length: lineCount }, (_, index) =>
    buildItem({ description: `Part ${index + 1}.`, unitPrice: '10.00' }),
  );
  return buildDraft(user, { items });
}

function arrangeProduct(overrides = {}) {
  return ({ api }) => api.records.products.save(buildProduct(overrides));
}

describe('totals', () => {
  it('follow the lines and the tax while typing', async () => {
    await renderNewQuotation(user, arrangeProduct({ unitPrice: '100.00' }));

    await pressButton('Add item');
    await pressButton(/^Bilge pump/);
    await fillFields({ Quantity: '2', Discount: '10' });
    await addCustomItem({ 'Unit price': '50', Tax: '20' });

    expect(screen.getByLabelText('Subtotal: $230.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: $276.00')).toBeOnTheScreen();
  });

  it('accept a decimal comma', async () => {
    await renderNewQuotation(user);

    await addCustomItem({ 'Unit price': '7,25' });

    expect(screen.getByLabelText('Total: $7.25')).toBeOnTheScreen();
  });

  it("start from the organization's defaults", async () => {
    await renderNewQuotation(user, ({ api }) =>
      api.records.organizations.save(
        buildOrganization({ currency: 'EUR', defaultTaxPct: '19.000' }),
      ),
    );

    expect(screen.getByLabelText('Tax 19%: €0.00')).toBeOnTheScreen();
  });
});

describe('lines', () => {
  it('render again only where the user types, in a 50-line quotation', async () => {
    await renderQuotation(user, buildDraftWithLines(50));
    await pressButton(/^Part 2\./);
    // An element gets a new `props` object whenever its component renders.
    const getTexts = () =>
      screen.getAllByText(/^(Part \d+\.|Items · 50|Tax|Total)$/);
    const previousProps = new Set(getTexts().map(text => text.props));

    await fillFields({ Quantity: '3' });

    const renderedTexts = getTexts()
      .filter(text => !previousProps.has(text.props))
      .map(text => text.props.children);
    expect(renderedTexts).toEqual(['Part 2.', 'Total']);
  });

  it('end at 50', async () => {
    await renderQuotation(user, buildDraftWithLines(50));

    expect(screen.getByText('50 items is the maximum')).toBeOnTheScreen();
    expect(screen.queryByText('Add item')).toBeNull();
  });

  it('keep their values when an earlier one is removed', async () => {
    await renderQuotation(user, buildDraftWithLines(3));

    await pressButton(/^Part 1\./);
    await pressButton('Remove');

    const titles = screen.getAllByText(/^Part \d\.$/);
    expect(titles.map(text => text.props.children)).toEqual([
      'Part 2.',
      'Part 3.',
    ]);
  });

  it('return with Undo after a removal', async () => {
    await renderQuotation(user, buildDraftWithLines(2));
    await pressButton(/^Part 1\./);
    await pressButton('Remove');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Total: $20.00')).toBeOnTheScreen();
  });

  it.each([
    [{ Quantity: '0' }, 'Quantity must be more than 0'],
    [{ Discount: '101' }, 'Discount can be at most 100'],
    [{ 'Unit price': '-5' }, "Unit price can't be negative"],
    [{ 'Unit price': 'NaN' }, 'Unit price must be a number like 1250.5'],
    [
      { Quantity: '999999', 'Unit price': '999999999' },
      'The line total is too large',
    ],
  ])('show their own error for %j', async (values, message) => {
    await renderQuotation(user, buildDraftWithLines(2));
    await pressButton(/^Part 2\./);
    await fillFields(values);
    await pressButton('Done');

    await pressButton('Save draft');

    await screen.findByText('Check item 2');
    expect(screen.getByRole('button', { name: /^Part 2\./ })).toHaveTextContent(
      message,
      { exact: false },
    );
  });

  it('lose their error once it is corrected', async () => {
    await renderQuotation(user, buildDraftWithLines(1));
    await pressButton(/^Part 1\./);
    await fillFields({ Quantity: '0' });
    await pressButton('Save draft');
    await screen.findByText('Check item 1');

    await fillFields({ Quantity: '2' });

    await waitFor(() =>
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen(),
    );
  });
});

describe('currency', () => {
  it('refuses a product in another one, with the reason', async () => {
    await renderNewQuotation(user, arrangeProduct({ currency: 'EUR' }));

    await pressButton('Add item');

    await screen.findByText(/Priced in EUR, and this quotation is in USD/);
    expect(screen.queryByRole('button', { name: /^Bilge pump/ })).toBeNull();
  });

  it('can be changed before the first item', async () => {
    await renderNewQuotation(user);
    await screen.findByLabelText('Currency: USD · US Dollar');

    await selectOption('Currency', 'EUR · Euro');

    expect(screen.getByLabelText('Total: €0.00')).toBeOnTheScreen();
  });

  it('is fixed while there are items', async () => {
    await renderQuotation(user, buildDraft(user));

    expect(screen.queryByLabelText(/^Currency/)).toBeNull();
  });
});

describe('Send', () => {
  it('names everything that an empty draft lacks', async () => {
    await renderNewQuotation(user);

    await pressButton('Send');

    await screen.findByText('Customer name is required');
    expect(screen.getByText('Customer e-mail is required')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one item')).toBeOnTheScreen();
  });

  it('refuses an invalid address', async () => {
    await renderQuotation(user, buildDraft(user, { customerEmail: 'mei@' }));

    await pressButton('Send');

    expect(
      await screen.findByText('Enter a valid e-mail address'),
    ).toBeOnTheScreen();
  });

  it('refuses a validity date in the past', async () => {
    const validUntil = dayjs().subtract(2, 'day').format('YYYY-MM-DD');
    await renderQuotation(user, buildDraft(user, { validUntil }));

    await pressButton('Send');

    expect(
      await screen.findByText('Choose today or a later date'),
    ).toBeOnTheScreen();
  });

  it('refuses a tax above 50%', async () => {
    await renderQuotation(user, buildDraft(user));
    await fillFields({ Tax: '50.5' });

    await pressButton('Send');

    expect(await screen.findByText('Tax can be at most 50')).toBeOnTheScreen();
  });
});

it('previews the PDF of the values on screen', async () => {
  const { api } = await renderQuotation(user, buildDraft(user));
  await fillFields({ Tax: '10' });

  await pressButton('Preview PDF');

  await screen.findByTestId('pdf-view');
  expect(api.records.quotations.list()).toMatchObject([{ total: '55.00' }]);
});
