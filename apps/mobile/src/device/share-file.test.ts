import { shareAsync } from 'expo-sharing';
import { shareFile } from './share-file';

const mockDisk = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    this.uri = `${folder}/${name}`;
    this.create = (options) => {
      if (mockDisk.has(this.uri) && !options?.overwrite) throw new Error('The file already exists');
    };
    this.write = (bytes) => mockDisk.set(this.uri, [...bytes]);
  },
}));

test('a file goes to the share sheet from the cache, replacing one of the same name', async () => {
  const quote = (bytes) => ({
    name: 'quote.pdf',
    mimeType: 'application/pdf',
    bytes: Uint8Array.from(bytes).buffer,
  });

  await shareFile(quote([1]));
  await shareFile(quote([2, 3]));

  expect(mockDisk.get('file:///cache/quote.pdf')).toEqual([2, 3]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/quote.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
