import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { WebSocket } from 'ws';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Queries wait for real HTTP round trips, which are slow on a loaded machine.
configure({ asyncUtilTimeout: 10_000 });

// Responses and socket events arrive at any time, so their state updates cannot
// be wrapped in `act`. `render`, `fireEvent` and `act` still flush their own.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });
