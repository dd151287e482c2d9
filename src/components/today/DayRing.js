import useColors from '../../hooks/useColors';
import useLocale from '../../hooks/useLocale';
import { dayPercent } from '../../utils/rules/tasks';
import Progress from '../common/Progress';
import Ring from '../common/Ring';
import Sparks from '../common/Sparks';
import Text from '../common/Text';
import { describeCount } from './DayCount';
import useDay from './useDay';

export default function DayRing({ isCelebrating, isSmall = false, ...props }) {
  const { t } = useLocale();
  const { glow, veil } = useColors();
  const progress = useDay((day) => day.progress);
  const percent = dayPercent(progress);
  const percentText = t('common.percent', { percent });
  const size = isSmall ? 26 : 68;
  return (
    <Progress
      label={t('tasks.progress')}
      percent={percent}
      valueText={`${percentText}, ${describeCount(progress, t)}`}
      {...props}
    >
      <Ring isEased color={glow} trackColor={veil} percent={percent} size={size} thickness={isSmall ? 4 : 7}>
        {!isSmall && (
          <Text variant="item" tone="white" maxFontSizeMultiplier={1.1}>
            {percentText}
          </Text>
        )}
      </Ring>
      {isCelebrating && <Sparks reach={size / 2 + 20} />}
    </Progress>
  );
}
