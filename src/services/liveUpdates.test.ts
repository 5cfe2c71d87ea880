import { QueryClient } from '@tanstack/react-query';

import { createLiveUpdates } from './liveUpdates';

let sockets;
let liveUpdates;
let refetcher;

class FakeSocket {
  send = jest.fn();
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }

  receiveMessage(type) {
    this.onmessage({ data: JSON.stringify({ type }) });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(global, 'WebSocket').mockImplementation(() => new FakeSocket());
  sockets = [];
  refetcher = { scheduleRefetch: jest.fn(), scheduleRefetchOfAll: jest.fn() };
  liveUpdates = createLiveUpdates({
    apiUrl: 'http://127.0.0.1',
    userId: 'user-1',
    queryClient: new QueryClient(),
    refetcher,
    getAccessToken: async () => 'token',
    reloadUser: jest.fn(),
  });
  liveUpdates.startUpdates();
  refetcher.scheduleRefetchOfAll.mockClear();
});

afterEach(() => {
  liveUpdates.stopUpdates();
  jest.mocked(global.WebSocket).mockRestore();
  jest.useRealTimers();
});

it('sends the access token as the first message', async () => {
  await sockets[0].onopen();

  expect(sockets[0].send.mock.calls).toEqual([['{"accessToken":"token"}']]);
});

it('polls every 15 seconds while the socket is down', () => {
  jest.advanceTimersByTime(45_000);

  expect(refetcher.scheduleRefetchOfAll).toHaveBeenCalledTimes(3);
});

it('refetches once on connecting and then does not poll', () => {
  sockets[0].receiveMessage('ready');

  jest.advanceTimersByTime(30_000);

  expect(refetcher.scheduleRefetchOfAll).toHaveBeenCalledTimes(1);
});

it('reconnects when a heartbeat gets no answer', () => {
  sockets[0].receiveMessage('ready');

  jest.advanceTimersByTime(36_000);

  expect(sockets).toHaveLength(2);
});

it('keeps a socket that answers the heartbeat', () => {
  sockets[0].receiveMessage('ready');
  jest.advanceTimersByTime(25_000);

  sockets[0].receiveMessage('pong');
  jest.advanceTimersByTime(20_000);

  expect(sockets).toHaveLength(1);
});

it('does not authenticate a socket that opens after it was closed', async () => {
  liveUpdates.stopUpdates();

  await sockets[0].onopen();

  expect(sockets[0].send).not.toHaveBeenCalled();
});
