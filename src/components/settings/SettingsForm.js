import { View } from 'react-native';
import { Uniwind } from 'uniwind';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { changeProfile } from '../../services/profile';
import ChoiceField from '../common/form/ChoiceField';
import DateTimeField from '../common/form/DateTimeField';
import Form from '../common/form/Form';
import Section from '../common/Section';
import CalendarSettings from './CalendarSettings';
import DataSettings from './DataSettings';
import GoalFields from './GoalFields';
import LanguageField from './LanguageField';
import ReminderSettings from './ReminderSettings';
import useProfileForm from './useProfileForm';

const APPEARANCES = ['system', 'light', 'dark'];

async function chooseAppearance(appearance) {
  await changeProfile({ appearance });
  Uniwind.setTheme(appearance);
}

/** Language, appearance and switches apply at once; the goal and the times wait for Save. */
export default function SettingsForm({ profile }) {
  const { t } = useLocale();
  const form = useProfileForm(profile);
  return (
    <Form form={form}>
      <Section title={t('settings.display')}>
        <LanguageField />
        <ChoiceField
          label={t('settings.appearance')}
          options={APPEARANCES}
          titleOf={(appearance) => t(`settings.appearances.${appearance}`)}
          value={profile.appearance}
          onChange={(appearance) => attempt(chooseAppearance(appearance))}
        />
      </Section>
      <Section title={t('goal.title')}>
        <GoalFields form={form} />
      </Section>
      <Section title={t('settings.workoutTimes')}>
        <View className="flex-row gap-3">
          <DateTimeField
            mode="time"
            label={t('settings.morning')}
            {...form.field('morningTime')}
            className="flex-1"
          />
          <DateTimeField
            mode="time"
            label={t('settings.evening')}
            {...form.field('eveningTime')}
            className="flex-1"
          />
        </View>
      </Section>
      <ReminderSettings profile={profile} />
      <CalendarSettings profile={profile} />
      <DataSettings />
    </Form>
  );
}
