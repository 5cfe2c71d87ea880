import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const WEB_FIRST_EXTENSIONS = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];

const LIBRARY_OPTIONS = {
  // react-native-toast-message publishes JSX in .js files.
  moduleTypes: { '.js': 'jsx' },
  // react-native-element-dropdown re-exports types as values.
  shimMissingExports: true,
} as const;

const APP_MODULES = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;
const WORKLET_LIBRARIES =
  /react-native-(gesture-handler|keyboard-controller)\/.*\.js$/;

/** Runs the Babel plugin that Reanimated requires over `modulePatterns`. */
function createWorkletsPlugin(modulePatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: modulePatterns,
        code: /worklet|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), createWorkletsPlugin([APP_MODULES, WORKLET_LIBRARIES])],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: WEB_FIRST_EXTENSIONS,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {
      ...LIBRARY_OPTIONS,
      plugins: [createWorkletsPlugin([WORKLET_LIBRARIES])],
      resolve: { extensions: WEB_FIRST_EXTENSIONS },
    },
  },
  build: { rolldownOptions: LIBRARY_OPTIONS, reportCompressedSize: false },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
        rewrite: path => path.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
}));
