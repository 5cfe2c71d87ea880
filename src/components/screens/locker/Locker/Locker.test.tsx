import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from 'dev/testing/factories';
import { buildLockerFile } from 'dev/testing/fileFactories';
import { renderLocker } from 'dev/testing/renderLocker';
import { pressButton, pressRadio } from 'dev/testing/steps';

const owner = buildUser({ name: 'Chloe Martin' });
const files = [
  buildLockerFile(owner, { title: 'Price list', tags: ['pricing'] }),
  buildLockerFile(owner, {
    title: 'Pitch deck',
    name: 'pitch.pptx',
    kind: 'presentation',
    tags: ['café'],
  }),
];

async function expectOnlyPitchDeck() {
  await waitFor(() => {
    expect(screen.queryByText('Price list')).not.toBeOnTheScreen();
    expect(screen.getByText('Pitch deck')).toBeOnTheScreen();
  });
}

it('filters by kind', async () => {
  await renderLocker({ files });
  await screen.findByText('Price list');

  await pressRadio('Slides');

  await expectOnlyPitchDeck();
});

it('searches cached tags without accents while offline', async () => {
  const { device } = await renderLocker({ files });
  await screen.findByText('Price list');
  act(() => device.setOnline(false));

  fireEvent.changeText(screen.getByRole('searchbox'), 'cafe');

  await expectOnlyPitchDeck();
});

it('switches to the list layout', async () => {
  await renderLocker({ files });

  await pressButton('Show as list');

  expect(await screen.findByText('PDF · 1.2 MB · pricing')).toBeOnTheScreen();
});

it("says You're offline instead of starting an upload", async () => {
  const { device } = await renderLocker();
  await screen.findByText('No files yet');
  act(() => device.setOnline(false));

  await pressButton('Upload');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
