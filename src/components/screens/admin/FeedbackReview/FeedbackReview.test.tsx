import { screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from 'dev/testing/catalogFactories';
import { buildManager, buildUser } from 'dev/testing/factories';
import { buildFeedback, buildStakeholder } from 'dev/testing/feedbackFactories';
import {} from 'dev/testing/feedbackSteps';
import { renderApp } from 'dev/testing/renderApp';
import {
  fillFields,
  openAdminScreen,
  pressButton,
  pressRadio,
} from 'dev/testing/steps';

const pump = buildProduct();
const valve = buildProduct({ name: 'Valve', sku: 'V-1', active: false });
const stakeholder = buildStakeholder([valve]);
const complaint = buildFeedback(buildUser(), pump, { notifiedCount: 0 });
const request = buildFeedback(buildUser({ name: 'Chloe Martin' }), valve, {
  customerName: 'Cedar Hotels',
  kind: 'feature_request',
  status: 'closed',
});

async function openReview() {
  const app = await renderApp({
    user: buildManager(),
    arrange({ api: { records } }) {
      [pump, valve].forEach(product => records.products.save(product));
      [complaint, request].forEach(item => records.feedback.save(item));
      records.stakeholders.save(stakeholder);
    },
  });
  await openAdminScreen('Feedback review');
  await screen.findByText('Harbour Foods');
  return app;
}

it.each([
  ['Status', () => pressRadio('Closed')],
  ['Kind', () => pressRadio('Feature request')],
  ['Product', () => pressButton(/^Valve/)],
])('filters by %s', async (label, chooseOption) => {
  await openReview();

  await pressButton(new RegExp(`^${label}: `));
  await chooseOption();

  expect(await screen.findByText('Cedar Hotels')).toBeVisible();
  expect(screen.queryByText('Harbour Foods')).not.toBeOnTheScreen();
});

it.each([
  ['its row', 'Change status: Harbour Foods'],
  ['its detail screen', /^Harbour Foods/],
])('changes the status of feedback from %s', async (_, buttonName) => {
  const { api } = await openReview();

  await pressButton(buttonName);
  await pressRadio('In progress');

  await screen.findByText('Marked as in progress');
  expect(api.records.feedback.get(complaint.id).status).toBe('in_progress');
});

it('keeps the status when a change fails', async () => {
  const { device } = await openReview();
  await pressButton(/^Harbour Foods/);
  device.setOnline(false);

  await pressRadio('Closed');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
});

it('preselects the product of a warning for a new stakeholder', async () => {
  const { api } = await openReview();

  await pressButton('Add one');
  await fillFields({ Name: 'Omar Haddad', 'E-mail': 'omar@product.example' });
  await pressButton('Save stakeholder');

  await screen.findByText('Stakeholder saved');
  expect(api.getRequests('POST /stakeholders')).toMatchObject([
    { body: { productIds: [pump.id] } },
  ]);
});

it('adds the product of a warning to an existing stakeholder', async () => {
  const { api } = await openReview();

  await pressButton('Add one');
  await pressButton(/^Already a stakeholder/);
  await pressRadio('Ines Duarte');
  await pressButton('Save stakeholder');

  await screen.findByText('Stakeholder saved');
  expect(api.records.stakeholders.get(stakeholder.id).productIds).toEqual([
    pump.id,
    valve.id,
  ]);
});

it('sends feedback to a stakeholder who was added later', async () => {
  const { api } = await openReview();
  const { id } = api.records.stakeholders.save(buildStakeholder([pump]));
  api.sockets.emitEvent('stakeholder.created', id);

  await pressButton('Send now');

  await waitFor(() => expect(api.state.sentMail).toHaveLength(1));
  await waitFor(() =>
    expect(screen.queryByText(/^Not sent/)).not.toBeOnTheScreen(),
  );
});
