import { screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from 'dev/testing/catalogFactories';
import { buildManager } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import {
  fillFields,
  openAdminScreen,
  pressButton,
  pressRadio,
} from 'dev/testing/steps';

const pump = buildProduct();

async function openProducts(products = [pump]) {
  const app = await renderApp({
    user: buildManager(),
    arrange: ({ api }) =>
      products.forEach(product => api.records.products.save(product)),
  });
  await openAdminScreen('Products');
  return app;
}

async function submitNewProduct(values) {
  await pressButton('Add product');
  await fillFields({
    Name: 'Bolt',
    SKU: 'B1',
    'Unit price': '7,25',
    ...values,
  });
  await pressButton('Save product');
}

it('lists a new product with the price typed on a comma keypad', async () => {
  await openProducts([]);

  await submitNewProduct();

  expect(await screen.findByText('$7.25')).toBeOnTheScreen();
});

it('shows a duplicate SKU under its field', async () => {
  await openProducts();

  await submitNewProduct({ SKU: pump.sku });

  expect(await screen.findByText('SKU is already in use')).toBeOnTheScreen();
});

it('lists the new price after an edit', async () => {
  await openProducts();
  await pressButton(/Bilge pump/);

  await fillFields({ 'Unit price': '120' });
  await pressButton('Save product');

  expect(await screen.findByText('$120.00')).toBeOnTheScreen();
});

it('deletes a product after a confirmation', async () => {
  await openProducts();
  await pressButton(/Bilge pump/);

  await pressButton('Delete product');
  await pressButton('Delete');

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

it('filters the inactive products', async () => {
  await openProducts([pump, buildProduct({ name: 'Old pump', active: false })]);
  await screen.findByText('Bilge pump');

  await pressRadio('Inactive');

  expect(screen.getByText('Old pump')).toBeOnTheScreen();
  expect(screen.queryByText('Bilge pump')).toBeNull();
});

it('downloads a catalog change while no screen shows products', async () => {
  const { api } = await renderApp({ user: buildManager() });
  await waitFor(() => expect(api.sockets.connectedCount).toBe(1));
  const requestCount = api.getRequests('GET /products/changes').length;

  api.sockets.emitEvent('product.updated', pump.id);

  await waitFor(() =>
    expect(
      api.getRequests('GET /products/changes').slice(requestCount),
    ).toContainEqual(expect.objectContaining({ query: { afterVersion: '1' } })),
  );
});
