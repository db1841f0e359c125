import { Directory, Paths } from 'expo-file-system';

import { phoneFiles } from './phoneFiles';

// These run against the in-memory file system that expo-file-system supplies for Jest.
afterEach(() => {
  const directory = new Directory(Paths.document, 'regions');
  if (directory.exists) directory.delete();
});

test('lists nothing before the directory exists', async () => {
  expect(await phoneFiles.list()).toEqual([]);
});

test('creates the directory and the file on the first append', async () => {
  await phoneFiles.append('a.pmtiles', Uint8Array.of(1));
  expect(await phoneFiles.list()).toEqual(['a.pmtiles']);
});

test('reads a range that spans two appends', async () => {
  await phoneFiles.append('a.pmtiles', Uint8Array.of(1, 2));
  await phoneFiles.append('a.pmtiles', Uint8Array.of(3, 4));
  expect(await phoneFiles.readRange('a.pmtiles', 1, 2)).toEqual(Uint8Array.of(2, 3));
});

test('returns fewer bytes at the end of the file', async () => {
  await phoneFiles.append('a.pmtiles', Uint8Array.of(1, 2));
  expect(await phoneFiles.readRange('a.pmtiles', 1, 100)).toEqual(Uint8Array.of(2));
});

test('reports the size of a file until it is removed', async () => {
  await phoneFiles.append('a.pmtiles', Uint8Array.of(1, 2));
  expect(await phoneFiles.size('a.pmtiles')).toBe(2);
  await phoneFiles.remove('a.pmtiles');
  expect(await phoneFiles.size('a.pmtiles')).toBeNull();
});

test('ignores the removal of a missing file', async () => {
  await expect(phoneFiles.remove('missing.pmtiles')).resolves.toBeUndefined();
});
