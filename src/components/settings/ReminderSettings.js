import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { changeProfile } from '../../services/profile';
import { sendTestReminder } from '../../services/reminders/engine';
import { SOURCES } from '../../services/reminders/sources';
import { useMoment } from '../../store/moment';
import { useReminderStatus } from '../../store/reminderStatus';
import { postToast } from '../../store/toasts';
import { IS_BROWSER } from '../../utils/platform';
import Button from '../common/Button';
import SwitchRow from '../common/form/SwitchRow';
import Section from '../common/Section';
import Text from '../common/Text';
import { describeInstant } from '../reminders/describe';
import ObstacleNotice from '../reminders/ObstacleNotice';

export default function ReminderSettings({ profile }) {
  const locale = useLocale();
  const { t } = locale;
  const moment = useMoment();
  const { permission, obstacles, next } = useReminderStatus();
  const isAllowed = permission === 'granted';

  async function sendTest() {
    await sendTestReminder();
    postToast({ message: t('reminders.test.sent') });
  }

  return (
    <Section title={t('reminders.title')}>
      <ObstacleNotice obstacle={Object.values(obstacles).find((cause) => cause && cause !== 'switchedOff')} />
      <View>
        {SOURCES.map(({ kind, setting }) => (
          <SwitchRow
            key={kind}
            label={t(`reminders.kinds.${kind}`)}
            hint={obstacles[kind] === 'muted' && t('reminders.mutedKind')}
            value={isAllowed && profile[setting]}
            disabled={!isAllowed}
            onChange={(isOn) => attempt(changeProfile({ [setting]: isOn }))}
          />
        ))}
      </View>
      {IS_BROWSER && <Text tone="muted">{t('reminders.onlyWhileOpen')}</Text>}
      {isAllowed && (
        <>
          <Text tone="muted">
            {next
              ? t('reminders.next', { title: next.title, when: describeInstant(next.fireAt, moment, locale) })
              : t('reminders.noneDue')}
          </Text>
          <Button
            kind="soft"
            icon="notifications-outline"
            title={t('reminders.test.send')}
            onPress={() => attempt(sendTest(), 'failures.reminders')}
          />
        </>
      )}
    </Section>
  );
}
