import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, openTab, pressButton } from 'dev/testing/steps';

const user = buildUser();
const entry = buildEntry(user, { notes: 'First notes' });

async function renderEditForm() {
  const app = await renderApp({
    user,
    arrange: ({ api }) => api.records.entries.save(entry),
  });
  await openTab('Entries');
  await pressButton(/^Dana Whitfield/);
  await pressButton('Edit');
  await screen.findByDisplayValue('First notes');
  await waitFor(() => expect(app.api.sockets.connectedCount).toBe(1));
  return app;
}

async function editOnOtherDevice(api, changes) {
  api.records.entries.save({ ...entry, ...changes, revision: 2 });
  api.sockets.emitEvent('entry.updated', entry.id);
  await screen.findByDisplayValue(changes.notes);
}

describe('when the record changes on the server', () => {
  it('does not save the outdated value of an untouched field', async () => {
    const { api } = await renderEditForm();
    await fillFields({ Company: 'Cedar Hotels' });
    await editOnOtherDevice(api, { notes: 'Newer notes' });

    await pressButton('Save entry');

    await waitFor(() =>
      expect(api.records.entries.get(entry.id)).toMatchObject({
        company: 'Cedar Hotels',
        notes: 'Newer notes',
      }),
    );
  });

  it('keeps the text that the user typed', async () => {
    const { api } = await renderEditForm();
    await fillFields({ Company: 'Cedar Hotels' });

    await editOnOtherDevice(api, { notes: 'Newer notes', company: 'Other' });

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Cedar Hotels');
  });

  it('stores no draft of an untouched form', async () => {
    const { api, device } = await renderEditForm();

    await editOnOtherDevice(api, { notes: 'Newer notes' });

    expect([...device.storedValues.keys()].join()).not.toContain('draft.');
  });
});
