import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../../src/services/files';

/** Phone files also have an address, from which the native map reads them itself. */
export interface PhoneFileService extends FileService {
  uri(name: string): string;
}

const folder = new Directory(Paths.document, 'regions');
const fileNamed = (name: string): File => new File(folder, name);

export const phoneFiles: PhoneFileService = {
  uri: (name) => fileNamed(name).uri,

  list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),

  async size(name) {
    const file = fileNamed(name);
    return file.exists ? file.size : null;
  },

  async readRange(name, offset, length) {
    const handle = fileNamed(name).open();
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async append(name, bytes) {
    const file = fileNamed(name);
    if (!file.exists) file.create({ intermediates: true });
    file.write(bytes, { append: true });
  },

  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
