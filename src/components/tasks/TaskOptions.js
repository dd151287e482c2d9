import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { openForm } from '../../services/navigation';
import { closeSheet } from '../../store/overlays';
import { postponedDay } from '../../utils/rules/tasks';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { move, remove } from './taskActions';

function Option({ icon, title, detail, tone, onPress }) {
  function choose() {
    closeSheet();
    onPress();
  }
  return (
    <Touchable
      label={detail ? `${title}, ${detail}` : title}
      onPress={choose}
      className="min-h-13 flex-row items-center gap-4 px-1"
    >
      <Icon name={icon} tone={tone} />
      <Text variant="input" tone={tone} className="flex-1">
        {title}
      </Text>
      {detail && <Text tone="muted">{detail}</Text>}
    </Touchable>
  );
}

export default function TaskOptions({ task }) {
  const { t, format } = useLocale();
  const today = useToday();
  const nextDay = postponedDay(task, today);
  return (
    <View>
      <Option
        icon="create-outline"
        title={t('common.edit')}
        onPress={() => openForm('task', { id: task.id })}
      />
      {task.date < today && (
        <Option icon="today-outline" title={t('tasks.moveToToday')} onPress={() => move(task, today)} />
      )}
      <Option
        icon="arrow-redo-outline"
        title={t('tasks.moveToTomorrow')}
        detail={format.dayFrom(today, nextDay)}
        onPress={() => move(task, nextDay)}
      />
      <Option icon="trash-outline" tone="danger" title={t('common.delete')} onPress={() => remove(task)} />
    </View>
  );
}
