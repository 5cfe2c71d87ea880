import { act, screen, waitFor } from '@testing-library/react-native';

import { buildManager, buildUser } from 'dev/testing/factories';
import { buildLockerFile, buildShare } from 'dev/testing/fileFactories';
import { renderLockerFile } from 'dev/testing/renderLocker';
import { fillFields, pressButton } from 'dev/testing/steps';

const owner = buildUser();
const file = buildLockerFile(owner);

describe('managing', () => {
  it("offers no edit or deletion of a colleague's file", async () => {
    await renderLockerFile({ user: buildUser({ name: 'Chloe Martin' }), file });

    await screen.findByText('Uploaded by');

    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });

  it("lets a manager delete anyone's file", async () => {
    await renderLockerFile({ user: buildManager(), file });

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete file');

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });

  it('says so when someone else deletes the open file', async () => {
    const { api } = await renderLockerFile({ user: owner, file });
    await screen.findByText('Uploaded by');

    api.records.lockerFiles.delete(file.id);
    api.sockets.emitEvent('locker.deleted', file.id);

    expect(await screen.findByText('File not found')).toBeOnTheScreen();
  });

  it('shows an edited title', async () => {
    await renderLockerFile();
    await pressButton('More actions');
    await pressButton('Edit title and tags');

    await fillFields({ Title: 'Prices 2027' });
    await pressButton('Save');

    expect(
      await screen.findByRole('heading', { name: 'Prices 2027' }),
    ).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function sendLink(address) {
    await pressButton('Share');
    await fillFields({ 'Customer e-mail': address });
    await pressButton('Send link');
  }

  it('adds the recipient to the history', async () => {
    await renderLockerFile();

    await sendLink('dana@harbour.example');

    expect(await screen.findByText('dana@harbour.example')).toBeOnTheScreen();
  });

  it('shows that the mail has not gone out', async () => {
    const { api } = await renderLockerFile();
    api.setMailFailing(true);

    await sendLink('dana@harbour.example');

    expect(await screen.findByText('Not sent yet, retrying')).toBeOnTheScreen();
  });

  it('refuses an invalid address under the field', async () => {
    await renderLockerFile();

    await sendLink('dana');

    expect(
      await screen.findByText('Enter a valid e-mail address'),
    ).toBeOnTheScreen();
  });

  it("hands a link to the phone's share sheet", async () => {
    const { device } = await renderLockerFile();

    await pressButton('Share');
    await pressButton('Share with another app');

    await waitFor(() =>
      expect(device.sharedLinks).toEqual([
        { title: 'Price list', url: expect.stringContaining('/shared/') },
      ]),
    );
  });

  it("says You're offline without a connection", async () => {
    const { device } = await renderLockerFile();
    act(() => device.setOnline(false));

    await pressButton('Share');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe('share history', () => {
  it('marks a revoked link', async () => {
    const shares = [buildShare(owner, file)];
    await renderLockerFile({ user: owner, file, shares });

    await pressButton('Revoke: dana@harbour.example');
    await pressButton('Revoke link');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });

  it('offers no Revoke for an expired link', async () => {
    const expiresAt = '2024-01-22T09:00:00.000Z';
    const shares = [buildShare(owner, file, { expiresAt })];
    await renderLockerFile({ user: owner, file, shares });

    await screen.findByText('Expired');

    expect(screen.queryByRole('button', { name: /^Revoke/ })).toBeNull();
  });

  it('leads to the older shares', async () => {
    const shares = [1, 2, 3, 4].map(day =>
      buildShare(owner, file, {
        recipientEmail: `day${day}@harbour.example`,
        sentAt: `2024-01-0${day}T09:00:00.000Z`,
      }),
    );
    await renderLockerFile({ user: owner, file, shares });

    await pressButton('See all: Share history');

    expect(await screen.findByText('day1@harbour.example')).toBeOnTheScreen();
  });
});
