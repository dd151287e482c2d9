import useLocale from '../../hooks/useLocale';
import { openForm } from '../../services/navigation';
import Button from '../common/Button';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const DIFFICULTY_TONES = { easy: 'good', medium: 'warm', hard: 'danger' };

export default function QuestCard({ quest, onPress }) {
  const { t } = useLocale();
  const { id, title, difficulty, xp, summary } = quest;
  const action = quest.status === 'active' ? 'complete' : 'reopen';
  const reward = t('quests.reward', { difficulty: t(`quests.difficulties.${difficulty}`), xp });
  return (
    <Card className="flex-row items-center gap-2 pr-3">
      <Touchable
        label={`${title}, ${reward}`}
        onPress={() => openForm('quest', { id })}
        className="flex-1 items-start gap-1 py-3 pl-4"
      >
        <Text variant="item" className="max-w-full">
          {title}
        </Text>
        {summary !== '' && (
          <Text tone="muted" numberOfLines={2} className="max-w-full">
            {summary}
          </Text>
        )}
        <Pill tone={DIFFICULTY_TONES[difficulty]} text={reward} />
      </Touchable>
      <Button
        kind="soft"
        title={t(`quests.${action}`)}
        label={t(`quests.${action}Named`, { title })}
        onPress={onPress}
        className="max-w-32"
      />
    </Card>
  );
}
