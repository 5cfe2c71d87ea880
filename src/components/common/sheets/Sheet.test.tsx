import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderComponent } from 'dev/testing/renderComponent';
import { pressButton } from 'dev/testing/steps';
import { Sheet, showToast, Text } from 'src/components/common';

afterEach(() => {
  jest.restoreAllMocks();
});

it('hides the screen behind it from screen readers', async () => {
  await renderComponent(
    <>
      <Text>Screen</Text>
      <Sheet title="Options" isOpen onClose={jest.fn()} />
    </>,
  );

  await screen.findByText('Options');

  expect(screen.queryByText('Screen')).toBeNull();
});

it('closes when the backdrop is pressed', async () => {
  const onClose = jest.fn();
  await renderComponent(<Sheet title="Options" isOpen onClose={onClose} />);
  await screen.findByText('Options');

  await pressButton('Dismiss');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes only the top sheet on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const closedTitles: string[] = [];
  await renderComponent(
    <>
      <Sheet title="Lower" isOpen onClose={() => closedTitles.push('Lower')} />
      <Sheet title="Upper" isOpen onClose={() => closedTitles.push('Upper')} />
    </>,
  );
  await screen.findByText('Upper');

  addListener.mock.calls.forEach(([, listener]) => listener({} as never));

  expect(closedTitles).toEqual(['Upper']);
});

it("leaves a toast's action reachable", async () => {
  const onPress = jest.fn();
  await renderComponent(<Sheet title="Options" isOpen onClose={jest.fn()} />);
  act(() => showToast('Done', { action: { label: 'Undo', onPress } }));

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
});
