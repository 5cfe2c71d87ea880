import { screen, userEvent } from '@testing-library/react-native';

import { buildProduct } from './catalogFactories';
import { buildUser } from './factories';
import { buildStakeholder } from './feedbackFactories';
import { renderApp } from './renderApp';
import { fillFields, pressButton } from './steps';

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Fills the required fields of the open form. */
export async function fillFeedback(): Promise<void> {
  await fillFields({
    Customer: 'Harbour Foods',
    Description: 'The seal leaks.',
  });
  await pressButton(/^Product: /);
  await pressButton(/^Bilge pump/);
}

/** Opens a salesperson's filled form, for a product with one stakeholder. */
export async function renderFilledFeedbackForm(): ReturnType<typeof renderApp> {
  const product = buildProduct();
  const app = await renderApp({
    user: buildUser(),
    arrange({ api }) {
      api.records.products.save(product);
      api.records.stakeholders.save(buildStakeholder([product]));
    },
  });
  await openTab('Feedback');
  await fillFeedback();
  return app;
}

export async function openAdminScreen(name: string): Promise<void> {
  await pressButton('More');
  await pressButton(new RegExp(`^${name}`));
}
