import { useState } from 'react';
import { View } from 'react-native';
import useBackButton from '../../hooks/useBackButton';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { finishOnboarding } from '../../services/lifecycle';
import { awaitReplacement } from '../../store/arrival';
import Button from '../common/Button';
import FormBody from '../common/form/FormBody';
import Icon from '../common/Icon';
import LeadCard from '../common/LeadCard';
import Text from '../common/Text';
import RestoreButton from '../data/RestoreButton';
import CalendarSyncSwitch from '../settings/CalendarSyncSwitch';
import GoalFields from '../settings/GoalFields';
import LanguageField from '../settings/LanguageField';
import useProfileForm from '../settings/useProfileForm';

const STEPS = [
  { name: 'welcome', icon: 'sparkles-outline' },
  { name: 'goal', icon: 'flag-outline' },
  { name: 'access', icon: 'notifications-outline' },
];

export default function OnboardingSteps({ profile }) {
  const { t } = useLocale();
  const form = useProfileForm(profile);
  const [index, setIndex] = useState(0);
  const [wantsCalendar, setWantsCalendar] = useState(false);
  const { name, icon } = STEPS[index];

  function step(by) {
    awaitReplacement();
    setIndex(index + by);
  }
  useBackButton(() => step(-1), index > 0);

  const finishStep = {
    welcome: () => step(1),
    goal: () =>
      form.submit(() => {
        form.startOver(form.draft);
        step(1);
      }),
    access: () => attempt(finishOnboarding({ wantsCalendar })),
  };

  const footer = (
    <>
      {index > 0 && <Button kind="outline" title={t('common.back')} onPress={() => step(-1)} />}
      <Button title={t('common.continue')} onPress={finishStep[name]} className="grow" />
    </>
  );

  return (
    <FormBody footer={footer}>
      <LeadCard className="mt-2 gap-2">
        <View className="flex-row items-center justify-between">
          <Icon name={icon} size={28} tone="glow" />
          <Text variant="label" tone="haze">
            {t('onboarding.step', { step: index + 1, steps: STEPS.length })}
          </Text>
        </View>
        <Text variant="figure" tone="white" level={1}>
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text tone="haze">{t(`onboarding.${name}.text`)}</Text>
      </LeadCard>
      {name === 'welcome' && <LanguageField />}
      {name === 'welcome' && <RestoreButton />}
      {name === 'goal' && <GoalFields form={form} />}
      {name === 'access' && <CalendarSyncSwitch value={wantsCalendar} onChange={setWantsCalendar} />}
    </FormBody>
  );
}
