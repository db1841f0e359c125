import type { FileService } from '../../src/services/files';

const folder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('regions', { create: true });

const fileNamed = async (name: string): Promise<File> =>
  (await (await folder()).getFileHandle(name)).getFile();

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Files in the browser's origin-private file system. */
export const browserFiles: FileService = {
  list: async () => Array.fromAsync((await folder()).keys()),

  size: (name) => fileNamed(name).then(({ size }) => size, nullIfMissing),

  readRange: async (name, offset, length) =>
    new Uint8Array(await (await fileNamed(name)).slice(offset, offset + length).arrayBuffer()),

  async append(name, bytes) {
    const handle = await (await folder()).getFileHandle(name, { create: true });
    const { size } = await handle.getFile();
    const writable = await handle.createWritable({ keepExistingData: true });
    await writable.write({ type: 'write', position: size, data: bytes as Uint8Array<ArrayBuffer> });
    await writable.close();
  },

  async remove(name) {
    await (await folder()).removeEntry(name).catch(nullIfMissing);
  },

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
