import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileService } from '../../src/services/files';

/** Phone files also have a URI, from which the native map reads them itself. */
export interface PhoneFileService extends FileService {
  getUri(name: string): string;
}

const directory = new Directory(Paths.document, 'regions');
const getFile = (name: string): File => new File(directory, name);

export const phoneFiles: PhoneFileService = {
  getUri: (name) => getFile(name).uri,

  list: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),

  async size(name) {
    const file = getFile(name);
    return file.exists ? file.size : null;
  },

  async readRange(name, offset, length) {
    // On Android, the default mode would create a missing file.
    const handle = getFile(name).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async append(name, bytes) {
    const file = getFile(name);
    if (!file.exists) file.create({ intermediates: true });
    // On a full iOS disk `File.write` raises an Objective-C exception, but a handle throws an error.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  async remove(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
