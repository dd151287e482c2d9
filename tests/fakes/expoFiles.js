// expo-file-system and expo-document-picker as their source describes them. `shelf` is the phone's side.
import { Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const FOLDER = IS_ANDROID ? 'content://storage/tree/Backups' : 'file:///Files/Backups';
const CACHE = 'file:///cache';

export const shelf = {
  reset() {
    shelf.files = new Map();
    Object.assign(shelf, {
      hasFolder: true,
      isFull: false,
      cancels: false,
      chosen: null,
      reportedSize: null,
    });
  },

  /** Every file there is, by its name in the folder or else by its address. */
  names: () => [...shelf.files.keys()].map((uri) => uri.replace(`${FOLDER}/`, '')),
  lastText: () => [...shelf.files.values()].at(-1),

  /** Puts a file in the folder, which the picker then gives. */
  offer(text, name = 'renamed.txt') {
    shelf.chosen = `${FOLDER}/${name}`;
    shelf.files.set(shelf.chosen, text);
  },
};
shelf.reset();

export class File {
  constructor(uri) {
    this.uri = uri;
  }

  get exists() {
    return shelf.files.has(this.uri);
  }

  get size() {
    return shelf.reportedSize ?? Buffer.byteLength(shelf.files.get(this.uri));
  }

  async text() {
    if (!IS_ANDROID && !this.uri.startsWith(CACHE)) throw new Error('Missing permission for uri');
    return shelf.files.get(this.uri).toString();
  }

  write(text) {
    shelf.files.set(this.uri, shelf.isFull ? text.slice(0, 10) : text);
    if (shelf.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
  }

  delete() {
    if (!shelf.files.delete(this.uri)) throw new Error(`uri '${this.uri}' does not exist`);
  }
}

export class Directory {
  constructor(uri) {
    this.uri = uri;
  }

  static async pickDirectoryAsync() {
    if (!shelf.cancels) return new Directory(FOLDER);
    throw new Error(`${IS_ANDROID ? 'The file picker' : 'File picking'} was cancelled by the user`);
  }

  get exists() {
    return shelf.hasFolder;
  }

  createFile(name) {
    const file = new File(`${this.uri}/${name}`);
    if (IS_ANDROID && file.exists) return this.createFile(name.replace('.json', ' (1).json'));
    if (!this.exists || file.exists) throw new Error('file could not be created');
    shelf.files.set(file.uri, '');
    return file;
  }
}

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  if (shelf.cancels) return { canceled: true, assets: null };
  const uri = copyToCacheDirectory ? `${CACHE}/copy` : shelf.chosen;
  shelf.files.set(uri, shelf.files.get(shelf.chosen));
  return { canceled: false, assets: [{ uri }] };
}
