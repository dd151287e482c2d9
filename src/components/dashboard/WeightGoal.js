import { router } from 'expo-router';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { openForm } from '../../services/navigation';
import { goalPercent, hasGoalWeights, kgFromStart } from '../../utils/rules/weight';
import Button from '../common/Button';
import ProgressBar from '../common/ProgressBar';
import Section from '../common/Section';
import Text from '../common/Text';
import Figure from './Figure';

function GoalProgress({ profile, kg }) {
  const { t, format } = useLocale();
  if (profile.goalType === 'maintain') {
    return (
      <Text>
        {t('weight.fromStart', {
          kg: format.signed(kgFromStart(profile, kg), 2),
          start: format.kg(profile.startWeightKg),
        })}
      </Text>
    );
  }

  const percent = goalPercent(profile, kg);
  const percentText = t('common.percent', { percent });
  return (
    <View className="gap-1">
      <ProgressBar label={t('weight.progress')} percent={percent} valueText={percentText} />
      <View className="flex-row justify-between">
        <Text tone="muted">{format.kg(profile.startWeightKg)}</Text>
        <Text variant="strong">{percentText}</Text>
        <Text tone="muted">{format.kg(profile.targetWeightKg)}</Text>
      </View>
    </View>
  );
}

export default function WeightGoal({ profile, latest }) {
  const { t, format } = useLocale();
  const today = useToday();

  return (
    <Section title={t('weight.title')}>
      {latest ? (
        <Figure
          variant="figure"
          label={t('weight.latest', { day: format.relativeDay(today, latest.date) })}
          value={format.kg(latest.kg)}
        />
      ) : (
        <Text variant="input" tone="muted">
          {t('weight.empty')}
        </Text>
      )}
      {latest && hasGoalWeights(profile) && <GoalProgress profile={profile} kg={latest.kg} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="soft"
          icon="add"
          title={t('weight.log')}
          onPress={() => openForm('weight')}
          className="grow"
        />
        {latest && (
          <Button
            kind="soft"
            title={t('weight.history')}
            onPress={() => router.navigate('/weight')}
            className="grow"
          />
        )}
        {!hasGoalWeights(profile) && (
          <Button
            kind="soft"
            title={t('weight.setGoal')}
            onPress={() => router.navigate('/settings')}
            className="grow"
          />
        )}
      </View>
    </Section>
  );
}
