import { formatFileSize, getUploadRefusal, splitFileName } from './files';

describe('getUploadRefusal', () => {
  it.each(['SCAN.PDF', 'photo.jpeg', '価格表.pdf'])('accepts %s', name => {
    expect(getUploadRefusal({ name, sizeBytes: 1 })).toBeNull();
  });

  it('accepts exactly 100 MB', () => {
    expect(
      getUploadRefusal({ name: 'a.mp4', sizeBytes: 104_857_600 }),
    ).toBeNull();
  });

  it.each([
    ['a.mp4', 104_857_601, 'over the 100 MB limit'],
    ['a.pdf', 0, 'empty'],
    ['a.pdf.exe', 1, 'type of file'],
    ['pdf', 1, 'type of file'],
  ])('refuses %s of %d bytes with the cause', (name, sizeBytes, cause) => {
    expect(getUploadRefusal({ name, sizeBytes })).toContain(cause);
  });
});

describe('splitFileName', () => {
  it('splits at the last dot and lowers the extension', () => {
    expect(splitFileName('v1.2.PDF')).toEqual({
      stem: 'v1.2',
      extension: 'pdf',
    });
  });

  it('never returns a path as the extension', () => {
    expect(splitFileName('a./../b').extension).toBe('');
  });
});

describe('formatFileSize', () => {
  it.each([
    [1, '1 KB'],
    [88_064, '86 KB'],
    [1_048_000, '1 MB'],
    [1_258_291, '1.2 MB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });
});
