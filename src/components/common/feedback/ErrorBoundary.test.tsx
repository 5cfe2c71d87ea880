import { screen } from '@testing-library/react-native';

import { renderComponent } from 'dev/testing/renderComponent';
import { pressButton } from 'dev/testing/steps';
import { ErrorBoundary, Text } from 'src/components/common';

const renderError = new Error('Render failed');
let isFailing: boolean;

function FailingContent() {
  if (isFailing) {
    throw renderError;
  }
  return <Text>Content</Text>;
}

function renderBoundary() {
  return renderComponent(
    <ErrorBoundary>
      <FailingContent />
    </ErrorBoundary>,
  );
}

beforeEach(() => {
  isFailing = true;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('reports a render error', async () => {
  const { device } = await renderBoundary();

  expect(device.reportedErrors).toEqual([renderError]);
});

it('renders its content again after Try again', async () => {
  await renderBoundary();
  isFailing = false;

  await pressButton('Try again');

  expect(screen.getByText('Content')).toBeVisible();
});
