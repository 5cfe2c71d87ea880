import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from 'dev/testing/catalogFactories';
import { buildManager } from 'dev/testing/factories';
import { buildStakeholder } from 'dev/testing/feedbackFactories';
import {} from 'dev/testing/feedbackSteps';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, openAdminScreen, pressButton } from 'dev/testing/steps';

const pump = buildProduct();
const stakeholder = buildStakeholder([pump]);

async function openStakeholders() {
  const app = await renderApp({
    user: buildManager(),
    arrange({ api }) {
      api.records.products.save(pump);
      api.records.stakeholders.save(stakeholder);
    },
  });
  await openAdminScreen('Stakeholders');
  await screen.findByText('Ines Duarte');
  return app;
}

async function fillNewStakeholder() {
  await pressButton('Add stakeholder');
  await fillFields({ Name: 'Omar Haddad', 'E-mail': 'omar@product.example' });
}

it('lists a new stakeholder with the chosen product', async () => {
  await openStakeholders();
  await fillNewStakeholder();
  await pressButton('Add products');
  await pressButton(/^Bilge pump/);
  await pressButton('Done');

  await pressButton('Save stakeholder');

  expect(
    await screen.findByRole('button', { name: /^Omar Haddad/ }),
  ).toHaveTextContent(/Bilge pump/);
});

it('shows a duplicate address under its field', async () => {
  const { api } = await openStakeholders();
  api.forceError('POST /stakeholders', 422, 'validation_failed', {
    email: 'duplicate',
  });
  await fillNewStakeholder();

  await pressButton('Save stakeholder');

  expect(await screen.findByText('E-mail is already in use')).toBeVisible();
});

it('marks a stakeholder whose last product is removed', async () => {
  await openStakeholders();
  await pressButton(/^Ines Duarte/);
  await pressButton('Remove Bilge pump');

  await pressButton('Save stakeholder');

  expect(await screen.findByText('No products')).toBeVisible();
});

it('deletes a stakeholder after confirmation', async () => {
  const { api } = await openStakeholders();
  await pressButton(/^Ines Duarte/);
  await pressButton('Delete');

  await pressButton('Delete stakeholder');

  expect(await screen.findByText('No stakeholders yet')).toBeVisible();
  expect(api.records.stakeholders.list()).toEqual([]);
});

it('hides stakeholders that do not match the search', async () => {
  await openStakeholders();

  fireEvent.changeText(screen.getByRole('searchbox'), 'omar');

  await waitFor(() => expect(screen.getByText('No matches')).toBeVisible());
});
