import { sanitizeFileName } from './fileName';

it.each([
  ['価格表.pdf', '価格表.pdf'],
  ['Price list (50% off) #2.PDF', 'Price list (50% off) #2.PDF'],
  ['../../mmkv/fieldtally', '_.._mmkv_fieldtally'],
  ['12" pump\r\n.pdf', '12_ pump__.pdf'],
  ['..', 'file'],
  ['.pdf', 'file.pdf'],
])('converts %j to %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

it.each(['a', '価', '📎'])(
  'truncates a long name of %s to 255 bytes and keeps its extension',
  character => {
    const name = sanitizeFileName(`${character.repeat(300)}.xlsx`);

    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    expect(name.endsWith(`${character}.xlsx`)).toBe(true);
  },
);
