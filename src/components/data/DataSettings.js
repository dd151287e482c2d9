import useLocale from '../../hooks/useLocale';
import { switchDailyCopies } from '../../services/backup/automatic';
import { BackupFiles } from '../../services/device/backupFiles';
import { attempt } from '../../services/failures';
import { useMoment } from '../../store/moment';
import { usePreferences } from '../../store/preferences';
import Button from '../common/Button';
import SwitchRow from '../common/form/SwitchRow';
import Section from '../common/Section';
import Text from '../common/Text';
import { describeInstant } from '../reminders/describe';
import { FolderGoneNotice } from './BackupNotices';
import DeleteAllButton from './DeleteAllButton';
import RestoreButton from './RestoreButton';
import saveAndTell from './saveAndTell';
import TakeBackButton from './TakeBackButton';

export default function DataSettings() {
  const locale = useLocale();
  const { t } = locale;
  const moment = useMoment();
  const { lastAt, folder } = usePreferences(({ backups }) => backups);

  return (
    <Section title={t('settings.data.title')}>
      <Text tone="muted">{t('settings.data.where')}</Text>
      <Text variant="strong">
        {lastAt === null
          ? t('backup.never')
          : t('backup.last', { when: describeInstant(lastAt, moment, locale) })}
      </Text>
      <Button kind="soft" icon="download-outline" title={t('backup.save')} onPress={saveAndTell} />
      {BackupFiles.keepsFolder && (
        <SwitchRow
          label={t('backup.daily')}
          hint={t('backup.dailyHint')}
          value={folder !== null}
          onChange={(isOn) => attempt(switchDailyCopies(isOn), 'failures.backup')}
        />
      )}
      <FolderGoneNotice />
      <RestoreButton />
      <TakeBackButton />
      <DeleteAllButton />
    </Section>
  );
}
