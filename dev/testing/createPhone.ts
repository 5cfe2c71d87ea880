import { createAccountStore } from 'src/store/account';

import { startApi, type ApiStandIn } from './api';
import type { Schemas } from './api/route';
import { FakeDevice } from './device';

export interface Phone {
  api: ApiStandIn;
  device: FakeDevice;
}

/** Starts an API stand-in and a device that holds a session of `user`. */
export async function createPhone(user?: Schemas['User']): Promise<Phone> {
  const api = await startApi();
  const device = new FakeDevice(api);
  if (user) {
    device.refreshToken = api.createSession(user).refreshToken;
    createAccountStore(device.platform.storage).setState({ user });
  }
  return { api, device };
}
