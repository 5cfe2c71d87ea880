import { once } from 'node:events';

import axios from 'axios';
import { WebSocket } from 'ws';

import { buildEntry, buildManager } from 'dev/testing/factories';

import { startApi } from './index';

async function arrangeSession() {
  const api = await startApi();
  const { user, accessToken } = api.createSession(buildManager());
  const client = axios.create({
    baseURL: api.url,
    headers: { Authorization: `Bearer ${accessToken}` },
    validateStatus: () => true,
  });
  return { api, user, accessToken, client };
}

describe('ApiStandIn', () => {
  it('stores a write whose response is lost', async () => {
    const { api, user, client } = await arrangeSession();
    const entry = buildEntry(user);
    api.loseNextResponse('PUT /entries/{id}');

    const request = client.put(`/entries/${entry.id}`, entry);

    await expect(request).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(api.records.entries.has(entry.id)).toBe(true);
  });

  it('fails every request while it is unreachable', async () => {
    const { api, client } = await arrangeSession();

    api.setReachable(false);

    await expect(client.get('/users/me')).rejects.toMatchObject({
      isAxiosError: true,
    });
  });

  it('answers 401 to an expired access token', async () => {
    const { api, client } = await arrangeSession();

    api.expireAccessTokens();

    expect((await client.get('/users/me')).status).toBe(401);
  });

  it('reports a failed invite while mail is failing', async () => {
    const { api, client } = await arrangeSession();
    api.setMailFailing(true);

    const { data } = await client.post('/users', {
      name: 'Leo Fischer',
      email: 'leo@company.example',
      role: 'sales',
    });

    expect(data.inviteStatus).toBe('invite_failed');
  });

  it('drops a socket without a closing handshake', async () => {
    const { api, accessToken } = await arrangeSession();
    const socket = new WebSocket(`${api.url}/events`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ accessToken }));
    await once(socket, 'message');

    api.sockets.dropAll();

    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(1006);
  });
});
