import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { levelOf } from '../../utils/rules/xp';
import LeadCard from '../common/LeadCard';
import ProgressBar from '../common/ProgressBar';
import Sparks from '../common/Sparks';
import Text from '../common/Text';

/** Sparks fly each time `awardCount` goes up. */
export default function LevelCard({ totalXp, awardCount }) {
  const { t } = useLocale();
  const { level, percent, xpToNext } = levelOf(totalXp);
  const toNext = t('quests.toNext', { xp: xpToNext });
  return (
    <LeadCard className="gap-3">
      <View aria-live="polite" className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="figure" tone="white">
          {t('quests.level', { level })}
        </Text>
        <Text variant="figure" tone="glow">
          {t('quests.xp', { xp: totalXp })}
        </Text>
      </View>
      <ProgressBar isOnLeadCard label={t('quests.progress')} percent={percent} valueText={toNext} />
      <Text tone="haze">{toNext}</Text>
      {awardCount > 0 && <Sparks key={awardCount} />}
    </LeadCard>
  );
}
