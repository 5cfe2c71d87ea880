import { Platform } from 'react-native';

import { createConfiguration } from './configuration';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'http://localhost:8000'],
  ['android', 'http://10.0.2.2:8000'],
])('defaults a debug build on %s to %s', (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(createConfiguration('', true).apiUrl).toBe(expectedUrl);
});

it('removes the trailing slash of API_URL', () => {
  const { apiUrl } = createConfiguration('https://sales.example/api/', false);

  expect(apiUrl).toBe('https://sales.example/api');
});

it.each([undefined, '', 'http://sales.example'])(
  'rejects API_URL=%p in a release build',
  apiUrl => {
    expect(() => createConfiguration(apiUrl, false)).toThrow(
      'requires an https:// API_URL',
    );
  },
);
