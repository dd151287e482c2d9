import useLocale from '../../hooks/useLocale';
import { switchDailyCopies } from '../../services/backup/automatic';
import { returnToKept } from '../../services/backup/restoring';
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
import confirmStep from './confirmStep';
import DeleteAllButton from './DeleteAllButton';
import RestoreButton from './RestoreButton';
import saveAndTell from './saveAndTell';

function TakeBackButton({ wasRestored }) {
  const { t } = useLocale();
  const [step, icon] = wasRestored ? ['redo', 'arrow-redo-outline'] : ['takeBack', 'arrow-undo-outline'];

  async function takeBack() {
    if (await confirmStep(step, icon)) await attempt(returnToKept(), 'failures.restore');
  }

  return <Button kind="soft" icon={icon} title={t(`backup.${step}`)} onPress={takeBack} />;
}

export default function DataSettings() {
  const locale = useLocale();
  const { t } = locale;
  const moment = useMoment();
  const { lastAt, folder } = usePreferences(({ backups }) => backups);
  const kept = usePreferences(({ databases }) => databases.kept);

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
      {kept?.canReturn && <TakeBackButton {...kept} />}
      <DeleteAllButton />
    </Section>
  );
}
