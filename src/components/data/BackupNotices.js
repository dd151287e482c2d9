import useLocale from '../../hooks/useLocale';
import { dropSuggestion, switchDailyCopies, useBackupNotices } from '../../services/backup/automatic';
import { attempt } from '../../services/failures';
import { usePreferences } from '../../store/preferences';
import Notice from '../common/Notice';
import saveAndTell from './saveAndTell';

export function FolderGoneNotice() {
  const { t } = useLocale();
  if (!useBackupNotices(({ isFolderGone }) => isFolderGone)) return null;
  const choose = {
    label: t('backup.chooseFolder'),
    onPress: () => attempt(switchDailyCopies(true), 'failures.backup'),
  };
  return <Notice icon="folder-outline" text={t('backup.folderGone')} action={choose} />;
}

export function BackupSuggestion() {
  const { t } = useLocale();
  const isSuggesting = useBackupNotices((notices) => notices.isSuggesting);
  const hasBackup = usePreferences(({ backups }) => backups.lastAt !== null);
  if (!isSuggesting || hasBackup) return null;
  const save = { label: t('backup.save'), onPress: saveAndTell };
  return (
    <Notice icon="archive-outline" text={t('backup.suggestion')} action={save} onDismiss={dropSuggestion} />
  );
}
