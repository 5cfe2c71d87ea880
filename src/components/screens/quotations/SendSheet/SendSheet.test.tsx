import { screen, waitFor } from '@testing-library/react-native';

import { buildUser } from 'dev/testing/factories';
import { buildDraft, buildSentQuotation } from 'dev/testing/quotationFactories';
import { renderQuotation } from 'dev/testing/quotationSteps';
import { fillFields, openTab, pressButton } from 'dev/testing/steps';

const SEND_ROUTE = 'POST /quotations/{id}/send';
const RESEND_ROUTE = 'POST /quotations/{id}/resend';
const SENT_TOAST = 'Q-2027-0001 sent to mei@cedar.example';
const FAILURE_TOAST = 'The e-mail could not be sent. Please try again.';
const user = buildUser();

async function renderSendSheet(draft = buildDraft(user)) {
  const app = await renderQuotation(user, draft);
  await pressButton('Send');
  await screen.findByLabelText('Send to');
  return app;
}

async function renderFailedSend() {
  const app = await renderSendSheet();
  app.api.setMailFailing(true);
  await fillFields({ 'Message (optional)': 'As discussed' });
  await pressButton('Send now');
  await screen.findByText(FAILURE_TOAST);
  app.api.setMailFailing(false);
  return app;
}

it('opens the sent quotation under its number', async () => {
  await renderSendSheet();

  await pressButton('Send now');

  await screen.findByRole('heading', { name: 'Q-2027-0001' });
  expect(screen.getByText('Sent to mei@cedar.example')).toBeOnTheScreen();
});

it('sends a quantity that was changed and not saved', async () => {
  const { api } = await renderQuotation(user, buildDraft(user));
  await pressButton(/^Installation/);
  await fillFields({ Quantity: '3' });

  await pressButton('Send');
  await pressButton('Send now');

  await screen.findByText(SENT_TOAST);
  expect(api.records.quotations.list()).toMatchObject([{ total: '150.00' }]);
});

it('sends nothing while the draft cannot be saved', async () => {
  const { api } = await renderQuotation(user, buildDraft(user));
  api.forceError('PUT /quotations/{id}', 503, 'unavailable');
  await fillFields({ Tax: '10' });

  await pressButton('Send');
  await pressButton('Send now');

  await screen.findByText(/^The server is unavailable/);
  expect(api.getRequests(SEND_ROUTE)).toEqual([]);
});

it('sends once for two taps', async () => {
  const { api } = await renderSendSheet();
  const releaseRequests = api.holdRequests(SEND_ROUTE);

  await pressButton('Send now');
  await pressButton('Send now');
  releaseRequests();

  await screen.findByText(SENT_TOAST);
  expect(api.getRequests(SEND_ROUTE)).toHaveLength(1);
});

it('keeps the draft on Home as not sent yet when offline', async () => {
  const { device } = await renderQuotation(user, buildDraft(user));
  device.setOnline(false);

  await pressButton('Send');

  await screen.findByText(/^You're offline\. The draft/);
  await pressButton('Close');
  await openTab('Home');
  expect(screen.getByText(/^Not sent yet/)).toBeOnTheScreen();
});

it('sends nothing when another device has changed the draft meanwhile', async () => {
  const draft = buildDraft(user);
  const { api } = await renderSendSheet(draft);
  await waitFor(() => expect(api.sockets.connectedCount).toBe(1));
  api.records.quotations.save({
    ...draft,
    customerName: 'Okafor',
    revision: 2,
  });
  api.sockets.emitEvent('quote.updated', draft.id);
  await screen.findByText(/^Okafor · 1 item/);

  await pressButton('Send now');

  await screen.findByText(/^This was changed on another device/);
  expect(api.state.sentMail).toEqual([]);
});

describe('after a failure', () => {
  it('retries with the same message and a corrected address', async () => {
    const { api } = await renderFailedSend();
    await fillFields({ 'Send to': 'tan@cedar.example' });

    await pressButton('Retry');

    await screen.findByText('Q-2027-0001 sent to tan@cedar.example');
    expect(api.getRequests(SEND_ROUTE)[1].body).toMatchObject({
      message: 'As discussed',
    });
  });

  it('shows the failed quotation when the sheet is dismissed', async () => {
    await renderFailedSend();

    await pressButton('Dismiss');

    await screen.findByRole('heading', { name: 'Q-2027-0001' });
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  it('explains a validity date that has passed since', async () => {
    const { api } = await renderFailedSend();
    api.forceError(SEND_ROUTE, 422, 'validation_failed', {
      validUntil: 'out_of_range',
    });

    await pressButton('Retry');

    expect(
      await screen.findByText(/^The validity date has passed/),
    ).toBeOnTheScreen();
  });
});

describe('without a response', () => {
  it('reports a success that the reload confirms', async () => {
    const { api } = await renderSendSheet();
    api.loseNextResponse(SEND_ROUTE);

    await pressButton('Send now');

    await screen.findByText(SENT_TOAST);
    expect(api.state.sentMail).toHaveLength(1);
  });

  it('says that it could not confirm when the reload fails too', async () => {
    const { api } = await renderSendSheet();
    api.loseNextResponse(SEND_ROUTE);
    api.forceError('GET /quotations/{id}', 503, 'unavailable');

    await pressButton('Send now');

    expect(await screen.findByText(/^We couldn't confirm/)).toBeOnTheScreen();
  });

  it('says that it could not confirm while the server is still sending', async () => {
    const draft = buildDraft(user);
    const { api } = await renderSendSheet(draft);
    api.records.quotations.save({ ...draft, isSending: true });
    api.forceError(SEND_ROUTE, 409, 'send_in_progress');

    await pressButton('Send now');

    await screen.findByText(/^We couldn't confirm/);
    expect(await screen.findByText('Sending')).toBeOnTheScreen();
  });
});

describe('Send again', () => {
  it('mails the same number to a corrected address', async () => {
    const { api } = await renderQuotation(user, buildSentQuotation(user));

    await pressButton('Send again');
    await fillFields({ 'Send to': 'tan@cedar.example' });
    await pressButton('Send now');

    await screen.findByText('Sent again to tan@cedar.example');
    expect(api.state.sentMail).toEqual([
      { recipient: 'tan@cedar.example', subject: 'Q-2027-0042' },
    ]);
  });

  it('does not mistake the first delivery for a success', async () => {
    const { api } = await renderQuotation(user, buildSentQuotation(user));
    api.forceError(RESEND_ROUTE, 503, 'unavailable');

    await pressButton('Send again');
    await pressButton('Send now');

    expect(
      await screen.findByText(/^The server is unavailable/),
    ).toBeOnTheScreen();
  });
});
