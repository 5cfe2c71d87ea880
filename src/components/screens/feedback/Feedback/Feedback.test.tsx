import { screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from 'dev/testing/catalogFactories';
import { buildManager, buildUser } from 'dev/testing/factories';
import { buildFeedback } from 'dev/testing/feedbackFactories';
import { renderFilledFeedbackForm } from 'dev/testing/feedbackSteps';
import { renderApp } from 'dev/testing/renderApp';
import {
  openTab,
  pressButton,
  pressRadio,
  selectOption,
} from 'dev/testing/steps';

const user = buildUser();

async function renderWithFeedback(overrides = {}) {
  const feedback = buildFeedback(user, buildProduct(), overrides);
  const app = await renderApp({
    user,
    arrange: ({ api }) => api.records.feedback.save(feedback),
  });
  return { ...app, feedback };
}

async function openMyFeedback() {
  await openTab('Feedback');
  await openTab('My feedback');
}

it('submits the values of the form', async () => {
  const { api } = await renderFilledFeedbackForm();
  await pressRadio('Feature request');
  await selectOption('Priority', 'High');

  await pressButton('Submit');

  await waitFor(() =>
    expect(api.records.feedback.list()).toMatchObject([
      {
        kind: 'feature_request',
        customerName: 'Harbour Foods',
        productName: 'Bilge pump',
        priority: 'high',
        description: 'The seal leaks.',
      },
    ]),
  );
});

it('names each missing field', async () => {
  await renderApp({ user });
  await openTab('Feedback');

  await pressButton('Submit');

  expect(await screen.findByText('Customer is required')).toBeVisible();
  expect(screen.getByText('Product is required')).toBeVisible();
  expect(screen.getByText('Description is required')).toBeVisible();
});

it('starts with an empty form after a submission', async () => {
  await renderFilledFeedbackForm();
  await pressButton('Submit');
  await screen.findByText('Feedback submitted');

  await openTab('New feedback');

  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('');
});

it('keeps the typed values during a visit to My feedback', async () => {
  await renderFilledFeedbackForm();

  await openTab('My feedback');
  await openTab('New feedback');

  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Harbour Foods');
});

it('opens for a manager from the Home shortcut', async () => {
  await renderApp({ user: buildManager() });
  await openTab('Home');

  await pressButton('Feedback');

  expect(await screen.findByRole('button', { name: 'Submit' })).toBeVisible();
});

it('shows a status change as it happens', async () => {
  const { api, feedback } = await renderWithFeedback();
  await openMyFeedback();
  await pressButton(/^Harbour Foods/);
  await screen.findByText('Open');

  api.records.feedback.save({ ...feedback, status: 'closed' });
  api.sockets.emitEvent('feedback.updated', feedback.id);

  expect(await screen.findByText('Closed')).toBeVisible();
});

it('separates delivered notices from pending ones', async () => {
  await renderWithFeedback({ notifiedCount: 2, pendingNoticeCount: 1 });
  await openMyFeedback();

  await pressButton(/^Harbour Foods/);

  expect(
    await screen.findByText(
      '2 stakeholders notified · 1 e-mail waiting to go out',
    ),
  ).toBeVisible();
});

it('lists prefetched feedback offline', async () => {
  const { device } = await renderWithFeedback();
  await waitFor(() =>
    expect([...device.storedValues.values()].join()).toContain('Harbour Foods'),
  );
  device.setOnline(false);

  await openMyFeedback();

  expect(await screen.findByText('Harbour Foods')).toBeVisible();
});
