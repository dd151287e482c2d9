import { pickBackup, restoreBackup } from '../../src/services/backup/restoring';
import { saveBackup } from '../../src/services/backup/saving';
import { shelf } from '../fakes/expoFiles';
import { disk } from '../fakes/sqlite';

export async function backupText() {
  shelf.files.clear();
  await saveBackup();
  return shelf.lastText();
}

export async function restoreText(text) {
  shelf.offer(text);
  await restoreBackup(await pickBackup(), async () => true);
}

/** Every table, without what belongs to the device. */
export function ownData() {
  const { reminderLog, ...tables } = disk.contents();
  return Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [
      name,
      rows.map(({ notifId, seenOnPhone, hasPhoneAlarm, ...row }) => row),
    ]),
  );
}
