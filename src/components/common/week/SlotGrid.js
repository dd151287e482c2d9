import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLocale from '../../../hooks/useLocale';
import useToday from '../../../hooks/useToday';
import { weekFrom } from '../../../utils/days';
import { longPress } from '../gestures';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import { cellName, confirmClear, openCell } from './cells';
import DayBadge from './DayBadge';

function EmptyCell({ cell, onOpen }) {
  return (
    <Touchable
      label={cell.name}
      onPress={onOpen}
      className="min-h-16 flex-1 items-center justify-center rounded-field border border-dashed border-edge"
    >
      <Icon name="add" tone="muted" />
    </Touchable>
  );
}

function PlannedCell({ cell, detail, accessory, onOpen, onClear }) {
  return (
    <View className="flex-1 rounded-field border border-line bg-surface">
      <GestureDetector gesture={longPress().onStart(onClear)} touchAction="pan-y">
        <View collapsable={false} className="grow">
          <Touchable
            label={`${cell.name}, ${cell.plan.name}, ${detail}`}
            onPress={onOpen}
            className="min-h-15.5 grow justify-center px-3 py-2"
          >
            <Text variant="strong" numberOfLines={3}>
              {cell.plan.name}
            </Text>
            <Text variant="note" tone="muted">
              {detail}
            </Text>
          </Touchable>
        </View>
      </GestureDetector>
      {accessory}
    </View>
  );
}

/** A week of two slots a day, for meals and for workouts. Each cell also carries the `defaults` of its sheet. */
export default function SlotGrid({ monday, planner, plans, defaults, header, detailOf, accessoryFor }) {
  const locale = useLocale();
  const { t } = locale;
  const { slots } = planner;
  const today = useToday();

  function renderCell(date, slot) {
    const plan = plans.find((other) => other.date === date && other.slot === slot);
    const cell = { ...defaults, date, slot, plan, name: cellName({ date, slot }, locale) };
    const clear = () => confirmClear(planner, cell);
    const open = () => openCell(planner, cell);
    if (!plan || plan.isHistory) return <EmptyCell key={slot} cell={cell} onOpen={open} />;
    return (
      <PlannedCell
        key={slot}
        cell={cell}
        detail={detailOf(plan)}
        accessory={accessoryFor?.(cell)}
        onOpen={open}
        onClear={clear}
      />
    );
  }

  return (
    <ScrollView contentContainerClassName="gap-2 px-4 pb-6">
      {header}
      <View aria-hidden className="mt-1 flex-row gap-2 pl-14">
        {slots.map((slot) => (
          <Text key={slot} variant="label" tone="muted" className="flex-1 text-center">
            {t(`slots.${slot}.title`)}
          </Text>
        ))}
      </View>
      {weekFrom(monday).map((date) => (
        <View key={date} className="flex-row gap-2">
          <DayBadge date={date} isToday={date === today} className="w-12" />
          {slots.map((slot) => renderCell(date, slot))}
        </View>
      ))}
    </ScrollView>
  );
}
