module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { src: './src' } }],
    // The worklets plugin must be the last one.
    'react-native-worklets/plugin',
  ],
  env: {
    // Keeps the unused components of Paper out of the release bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
