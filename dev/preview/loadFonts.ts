const FONT_URLS = import.meta.glob<string>(
  [
    '../../src/assets/fonts/*.ttf',
    '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/*.ttf',
  ],
  { eager: true, exhaustive: true, import: 'default', query: '?url' },
);

/** Registers each font under its file name, as the native projects do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([path, url]) => {
      const family = path.replace(/^.*\/|\.ttf$/g, '');
      // The full weight range stops the browser from synthesising bold.
      const font = new FontFace(family, `url(${url})`, { weight: '100 900' });
      document.fonts.add(await font.load());
    }),
  );
}
