import { router } from 'expo-router';
import { View } from 'react-native';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useLocale from '../../hooks/useLocale';
import Button from '../common/Button';
import DateTimeField from '../common/form/DateTimeField';
import Section from '../common/Section';
import Text from '../common/Text';
import GoalFields from './GoalFields';
import useProfileForm from './useProfileForm';

export default function GoalSettings({ profile }) {
  const { t } = useLocale();
  const form = useProfileForm(profile);
  useLeaveGuard(form, 'settings.discardMessage');
  return (
    <Section title={t('goal.title')}>
      <GoalFields form={form} />
      <Text variant="item" level={3}>
        {t('settings.workoutTimes')}
      </Text>
      <View className="flex-row gap-3">
        {['morning', 'evening'].map((slot) => (
          <DateTimeField
            key={slot}
            mode="time"
            label={t(`settings.${slot}`)}
            {...form.field(`${slot}Time`)}
            className="flex-1"
          />
        ))}
      </View>
      <Button title={t('common.save')} onPress={() => form.submit(() => router.back())} />
      <Text variant="note" tone="muted">
        {t('settings.saveHint')}
      </Text>
    </Section>
  );
}
