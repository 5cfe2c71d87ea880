import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { logEntry } from 'dev/testing/entrySteps';
import { buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import {
  fillFields,
  pressButton,
  pressRadio,
  selectOption,
} from 'dev/testing/steps';

const FIX = { lat: 59.33, lng: 18.07, at: '2027-01-10T09:00:00.000Z' };
const user = buildUser();

async function openForm() {
  const app = await renderApp({ user });
  await pressButton('Log entry');
  return app;
}

async function waitForEntry(api, expectedEntry) {
  await waitFor(() =>
    expect(api.records.entries.list()).toMatchObject([expectedEntry]),
  );
}

function renderWithFix(fix) {
  return renderApp({
    user,
    arrange: ({ device }) =>
      Object.assign(device.location, { permission: 'granted', fix }),
  });
}

it('saves the values of the form', async () => {
  const { api } = await openForm();

  await selectOption('Type', 'Call');
  await fillFields({ 'Contact name': ' Ana ', Company: 'Marine', Notes: 'Hi' });
  await pressRadio('Tomorrow');
  await pressButton('Save entry');

  await waitForEntry(api, {
    type: 'call',
    contactName: 'Ana',
    company: 'Marine',
    notes: 'Hi',
    followUpAt: dayjs().add(1, 'day').hour(12).startOf('hour').toISOString(),
  });
});

it('requires a contact name', async () => {
  await openForm();

  await pressButton('Save entry');

  expect(await screen.findByText('Contact name is required')).toBeOnTheScreen();
});

it('keeps notes that are too long and names the limit', async () => {
  await openForm();
  const notes = 'x'.repeat(4001);

  await fillFields({ 'Contact name': 'Ana', Notes: notes });
  await pressButton('Save entry');

  await screen.findByText('Notes can have at most 4000 characters');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
});

it('saves one entry for a double tap', async () => {
  const { api } = await openForm();
  await fillFields({ 'Contact name': 'Ana' });
  const saveButton = screen.getByRole('button', { name: 'Save entry' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitForEntry(api, { contactName: 'Ana', revision: 1 });
});

describe('drafts', () => {
  it('restores typed text after a restart', async () => {
    const { restartApp } = await openForm();
    await fillFields({ Notes: 'Half a thought' });

    await restartApp();
    await pressButton('Log entry');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue(
      'Half a thought',
    );
  });

  it('opens an empty form after a save', async () => {
    await renderApp({ user });
    await logEntry('Ana');

    await pressButton('Add entry');

    expect(await screen.findByLabelText('Contact name')).toHaveDisplayValue('');
  });
});

describe('location', () => {
  it('attaches the fix with the time it was measured', async () => {
    const { api } = await renderWithFix(FIX);

    await logEntry('Ana');

    await waitForEntry(api, { contactName: 'Ana' });
    const [request] = api.getRequests('PUT /entries/{id}');
    expect(request.body.location).toEqual(FIX);
  });

  it('saves without a location when permission is refused', async () => {
    const { api } = await renderApp({ user });

    await logEntry('Ana');

    await waitForEntry(api, { location: null });
  });

  it('fills in a fix that arrives after the save', async () => {
    let resolveFix;
    const { api } = await renderWithFix(
      new Promise(resolve => (resolveFix = resolve)),
    );
    await logEntry('Ana');
    await waitForEntry(api, { location: null });

    resolveFix(FIX);

    await waitForEntry(api, { location: { lat: 59.33, lng: 18.07 } });
  });
});
