import type { Schemas } from './api/route';
import type { Phone } from './createPhone';
import { buildUser } from './factories';
import { buildLockerFile } from './fileFactories';
import { renderApp, type RenderedApp } from './renderApp';
import { openTab, pressButton } from './steps';

interface LockerOptions {
  user?: Schemas['User'];
  files?: Schemas['LockerFile'][];
  shares?: Schemas['Share'][];
}

export async function renderLocker({
  user = buildUser(),
  files = [],
  shares = [],
}: LockerOptions = {}): Promise<RenderedApp> {
  function arrange({ api: { records } }: Phone): void {
    for (const file of files) {
      records.lockerFiles.save(file);
      records.files.save({ ...file, id: file.storageId });
    }
    shares.forEach(share => records.shares.save(share));
  }

  const app = await renderApp({ user, arrange });
  await openTab('Locker');
  return app;
}

export async function renderLockerFile({
  user = buildUser(),
  file = buildLockerFile(user),
  shares,
}: Omit<LockerOptions, 'files'> & {
  file?: Schemas['LockerFile'];
} = {}): Promise<RenderedApp> {
  const app = await renderLocker({ user, files: [file], shares });
  await pressButton(new RegExp(`^${file.title}`));
  return app;
}
