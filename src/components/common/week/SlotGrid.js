import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLocale from '../../../hooks/useLocale';
import useToday from '../../../hooks/useToday';
import { openSheet } from '../../../store/overlays';
import { weekFrom } from '../../../utils/days';
import { longPress } from '../gestures';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import confirmClear from './confirmClear';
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

/**
 * A week of two slots a day, for meals and for workouts. A cell is { date, slot, name, plan }.
 * `sheetFor(cell, clear)` fills the sheet that a tap opens, with no `clear` for an empty cell.
 * `onClear(cell)` runs once it is confirmed.
 */
export default function SlotGrid({
  monday,
  slots,
  plans,
  header,
  detailOf,
  accessoryFor,
  sheetFor,
  onClear,
}) {
  const { t, format } = useLocale();
  const today = useToday();

  function renderCell(date, slot) {
    const plan = plans.find((other) => other.date === date && other.slot === slot);
    const cell = { date, slot, plan, name: t(`slots.${slot}.cell`, { weekday: format.weekday(date) }) };
    const clear = () => confirmClear(cell, onClear);
    const open = () => openSheet(cell.name, sheetFor(cell, plan && clear));
    if (!plan) return <EmptyCell key={slot} cell={cell} onOpen={open} />;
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
