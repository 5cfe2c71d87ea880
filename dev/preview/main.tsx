import { AppRegistry } from 'react-native';

import { App } from 'src/App';

import { loadFonts } from './loadFonts';
import { browserPlatform } from './platform';

function Preview() {
  return <App platform={browserPlatform} />;
}

await loadFonts();
AppRegistry.registerComponent('Preview', () => Preview);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
