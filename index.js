// Must be first: it defines `crypto.getRandomValues`, which uuid requires.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from 'src/App';
import { createNativePlatform } from 'src/platform/native';

import { name as appName } from './app.json';

const platform = createNativePlatform();

function NativeApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
