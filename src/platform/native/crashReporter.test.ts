import { createCrashReporter } from './crashReporter';

const API_KEY = '0123456789abcdef0123456789abcdef';
const USER_TEXT = 'Lindqvist';

/** Loads Bugsnag's real JavaScript client over a fake of its native module. */
function loadBugsnag() {
  jest.resetModules();
  const nativeClient = {
    configure: jest.fn(() => ({
      apiKey: API_KEY,
      autoTrackSessions: false,
      // These hooks would patch the globals of the test environment.
      autoDetectErrors: false,
      enabledBreadcrumbTypes: [],
    })),
    getPayloadInfo: () => ({}),
    updateUser: jest.fn(),
    leaveBreadcrumb: jest.fn(),
    dispatch: jest.fn(),
  };
  const nextEvent = new Promise(resolve =>
    nativeClient.dispatch.mockImplementation(resolve),
  );
  Object.assign(require('react-native').NativeModules, {
    BugsnagReactNative: nativeClient,
    BugsnagReactNativeEmitter: { addListener() {}, removeListeners() {} },
  });
  return { bugsnag: require('@bugsnag/react-native'), nativeClient, nextEvent };
}

function startReporter() {
  const client = loadBugsnag();
  return { ...client, reporter: createCrashReporter(client.bugsnag, API_KEY) };
}

beforeAll(() => {
  // Bugsnag selects the synchronous native API by this global.
  global.RN$Bridgeless = true;
  jest.spyOn(console, 'debug').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

it.each([undefined, ''])('never starts Bugsnag with apiKey=%p', apiKey => {
  const { bugsnag, nativeClient } = loadBugsnag();

  const reporter = createCrashReporter(bugsnag, apiKey);
  reporter.setUserId('user-1');
  reporter.reportError(new Error('Render failed'));

  expect(nativeClient.configure).not.toHaveBeenCalled();
  expect(nativeClient.dispatch).not.toHaveBeenCalled();
});

it('identifies the user by id only', async () => {
  const { reporter, nextEvent } = startReporter();

  reporter.setUserId('user-1');
  reporter.reportError(new Error('Render failed'));

  expect((await nextEvent).user).toEqual({ id: 'user-1' });
});

it('removes the user id at sign-out', async () => {
  const { reporter, nextEvent } = startReporter();
  reporter.setUserId('user-1');

  reporter.setUserId(null);
  reporter.reportError(new Error('Render failed'));

  expect((await nextEvent).user).toEqual({});
});

it('reports the class, code and stack of an error', async () => {
  const { reporter, nextEvent } = startReporter();

  reporter.reportError(Object.assign(new TypeError(), { code: 'timeout' }));

  expect((await nextEvent).errors[0]).toMatchObject({
    errorClass: 'TypeError',
    errorMessage: 'code=timeout',
    stacktrace: expect.arrayContaining([
      expect.objectContaining({ file: __filename }),
    ]),
  });
});

it.each([
  ['a message', new Error(`Invalid contactName=${USER_TEXT}`)],
  ['the message of a cause', new Error('', { cause: new Error(USER_TEXT) })],
  ['an object as cause', new Error('', { cause: { notes: USER_TEXT } })],
  ['a thrown string', USER_TEXT],
  ['a thrown object', { notes: USER_TEXT }],
])('sends no user text from %s', async (_description, error) => {
  const { reporter, nextEvent } = startReporter();

  reporter.reportError(error);

  expect(JSON.stringify(await nextEvent)).not.toContain(USER_TEXT);
});

it('removes the search text from a request breadcrumb', () => {
  const { bugsnag, nativeClient } = startReporter();
  const url = `https://sales.example/entries?searchText=${USER_TEXT}`;

  bugsnag.leaveBreadcrumb('XMLHttpRequest failed', { url }, 'request');

  expect(nativeClient.leaveBreadcrumb.mock.lastCall[0].metadata).toEqual({
    url: 'https://sales.example/entries',
  });
});

it('discards console breadcrumbs', () => {
  const { bugsnag, nativeClient } = startReporter();

  bugsnag.leaveBreadcrumb('Console output', { '[0]': USER_TEXT }, 'log');

  expect(nativeClient.leaveBreadcrumb).not.toHaveBeenCalled();
});
