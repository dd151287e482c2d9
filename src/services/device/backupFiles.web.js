// The BackupFiles in a browser: a download, and the file chooser.
import { getDocumentAsync } from 'expo-document-picker';
import { MINUTE_MS } from '../../utils/days';

export const BackupFiles = {
  keepsFolder: false,
  pickFolder: async () => 'downloads',

  async write(_folder, name, pieces) {
    const href = URL.createObjectURL(new Blob(pieces, { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // Nothing tells when the browser has read it.
    setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
    return href;
  },

  async pickFile(take) {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ file, uri }] = assets;
    URL.revokeObjectURL(uri);
    return take({ size: file.size, readText: () => file.text() });
  },
};
