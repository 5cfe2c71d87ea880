import { buildProduct } from './catalogFactories';
import { buildUser } from './factories';
import { buildStakeholder } from './feedbackFactories';
import { renderApp, type RenderedApp } from './renderApp';
import { fillFields, openTab, pressButton } from './steps';

/** Fills the required fields of the open form. */
async function fillFeedback(): Promise<void> {
  await fillFields({
    Customer: 'Harbour Foods',
    Description: 'The seal leaks.',
  });
  await pressButton(/^Product: /);
  await pressButton(/^Bilge pump/);
}

/** Opens a salesperson's filled form, for a product with one stakeholder. */
export async function renderFilledFeedbackForm(): Promise<RenderedApp> {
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
