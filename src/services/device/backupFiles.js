// The BackupFiles on phones: the system's pickers, and files in a folder that the person chose.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { IS_ANDROID } from '../../utils/platform';

// Android reads a file where it lies. iOS can read only a copy in the app's cache.
const IS_COPIED = !IS_ANDROID;

async function remove(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const BackupFiles = {
  /** iOS forgets a chosen folder when the process ends. */
  keepsFolder: IS_ANDROID,
  remove,
  hasFolder: async (folder) => new Directory(folder).exists,

  /** Resolves to a folder, or to null if the person cancels. */
  async pickFolder() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (/cancelled by the user/.test(error.message)) return null;
      throw error;
    }
  },

  /** Resolves to the new file's address once it is whole. Half a file would pass for a backup, so none is left. */
  async write(folder, name, pieces) {
    const file = new Directory(folder).createFile(name, 'application/json');
    try {
      file.write(pieces.join(''));
    } catch (error) {
      await remove(file.uri);
      throw error;
    }
    return file.uri;
  },

  /** Resolves to what `take({ size, readText })` makes of the chosen file, or to null if the person cancels. */
  async pickFile(take) {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: IS_COPIED });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    try {
      return await take({ size: file.size, readText: () => file.text() });
    } finally {
      if (IS_COPIED) await remove(file.uri);
    }
  },
};
