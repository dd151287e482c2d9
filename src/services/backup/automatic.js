// What the app does by itself to keep the data from depending on one device.
import { create } from 'zustand';
import { onChange } from '../../store/changes';
import { readMoment } from '../../store/moment';
import { rememberOfBackups, usePreferences } from '../../store/preferences';
import { dayGap } from '../../utils/days';
import { IS_ANDROID, IS_BROWSER } from '../../utils/platform';
import { createQueue } from '../../utils/queue';
import { BackupFiles } from '../device/backupFiles';
import { attempt } from '../failures';
import { takeBackup } from './saving';

const KEPT_COPIES = 7;
const DAYS_BEFORE_SUGGESTING = 14;
// Long enough for Today to draw, and for its reminders to be set.
const COPY_DELAY_MS = 2000;

export const useBackupNotices = create(() => ({ isFolderGone: false, isSuggesting: false }));

export const dropSuggestion = () => useBackupNotices.setState({ isSuggesting: false });

const inTurn = createQueue();

async function copyIfDue() {
  const { folder, copies } = usePreferences.getState().backups;
  const { today } = readMoment();
  const isFolderGone = folder !== null && !(await BackupFiles.hasFolder(folder));
  useBackupNotices.setState({ isFolderGone });
  if (folder === null || isFolderGone || copies.some(({ day }) => day === today)) return;

  const { savedAt, rowCount, writeTo } = await takeBackup();
  if (rowCount === 0) return;
  const all = [...copies, { uri: await writeTo(folder, 'auto'), day: today, rowCount }];
  await rememberOfBackups({ lastAt: savedAt, copies: all.slice(-KEPT_COPIES) });
  // A copy that holds far more than the app does now may be the last of what was lost, and stays for good.
  const outdated = all.slice(0, -KEPT_COPIES).filter((copy) => copy.rowCount <= 2 * rowCount);
  for (const { uri } of outdated) await BackupFiles.remove(uri);
}

/** Turning it on asks for a folder, and makes the first copy there. */
export async function switchDailyCopies(isOn) {
  const folder = isOn ? await BackupFiles.pickFolder() : null;
  if (isOn && !folder) return;
  await inTurn(async () => {
    await rememberOfBackups({ folder, copies: [] });
    await copyIfDue();
  });
}

async function suggestIfDue() {
  const { firstUseDay, wasSuggested, lastAt } = usePreferences.getState().backups;
  const { today } = readMoment();
  if (firstUseDay === null) return rememberOfBackups({ firstUseDay: today });
  if (wasSuggested || lastAt !== null || dayGap(firstUseDay, today) < DAYS_BEFORE_SUGGESTING) return;
  useBackupNotices.setState({ isSuggesting: true });
  await rememberOfBackups({ wasSuggested: true });
}

/** Acts now and on each return to the foreground, until the returned function is called. */
export function startSafekeeping() {
  let timer;
  function onOpening() {
    // An iPhone's own backup holds the data.
    if (IS_ANDROID || IS_BROWSER) attempt(suggestIfDue());
    clearTimeout(timer);
    timer = setTimeout(() => attempt(inTurn(copyIfDue), 'failures.backup'), COPY_DELAY_MS);
  }

  // Without this a browser may clear the data to make room.
  if (IS_BROWSER) attempt(navigator.storage.persist(), 'failures.general');
  onOpening();
  const stop = onChange(['foreground'], onOpening);
  return () => {
    stop();
    clearTimeout(timer);
  };
}
