import { useState } from 'react';
import useLocale from '../../hooks/useLocale';
import { MAX_MEGABYTES, RefusedFileError } from '../../services/backup/format';
import { pickBackup, restoreBackup } from '../../services/backup/restoring';
import { attempt } from '../../services/failures';
import { askForAccess } from '../../services/lifecycle';
import { readMoment } from '../../store/moment';
import { askToConfirm } from '../../store/overlays';
import { currentLocale } from '../../store/preferences';
import { postToast } from '../../store/toasts';
import { clockAt } from '../../utils/zones';
import Button from '../common/Button';
import Field from '../common/form/Field';

function confirmRestore(savedAt, holdings) {
  const { t, format } = currentLocale();
  const { day, time } = clockAt(savedAt, readMoment().zone);
  return askToConfirm({
    icon: 'archive-outline',
    title: t('backup.confirm.title'),
    message: t('backup.confirm.message', {
      day: format.day(day, 'longWithYear'),
      time: format.time(time),
      holdings:
        holdings.map(([kind, count]) => t(`backup.holds.${kind}`, { count })).join(', ') ||
        t('backup.holds.nothing'),
    }),
    action: t('backup.confirm.action'),
  });
}

async function pickAndRestore(onPicked) {
  const backup = await pickBackup();
  if (!backup) return;
  onPicked();
  if (!(await restoreBackup(backup, (holdings) => confirmRestore(backup.savedAt, holdings)))) return;
  postToast({ message: currentLocale().t('backup.restored') });
  attempt(askForAccess(backup.tables.profile[0]), 'failures.general');
}

export default function RestoreButton() {
  const { t } = useLocale();
  const [{ isChecking, refusal }, setProgress] = useState({});

  async function restore() {
    setProgress({});
    await pickAndRestore(() => setProgress({ isChecking: true })).then(
      () => setProgress({}),
      (error) => {
        const isRefusal = error instanceof RefusedFileError;
        setProgress({ refusal: isRefusal && error });
        if (!isRefusal) throw error;
      },
    );
  }

  return (
    <Field
      error={refusal && t(`backup.refused.${refusal.reason}`, { part: refusal.part, max: MAX_MEGABYTES })}
      hint={isChecking && t('backup.checking')}
      focusRequest={refusal}
    >
      <Button
        kind="soft"
        icon="folder-open-outline"
        title={t('backup.restore')}
        onPress={() => attempt(restore(), 'failures.restore')}
      />
    </Field>
  );
}
