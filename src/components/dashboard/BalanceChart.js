import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import useLocale from '../../hooks/useLocale';
import { weekdayOf } from '../../utils/days';
import Text from '../common/Text';

const HEIGHT = 140;
const MARGIN = 6;
const MIN_BAR = 2;
const COLUMN_PERCENT = 100 / 7;

const isKnown = ({ state }) => state !== 'unknown';

/** A bar for each day that has food, above or below the zero line. Today's is only an outline. */
export default function BalanceChart({ days }) {
  const { t, format } = useLocale();
  const colors = useColors();

  const balances = days.filter(isKnown).map((day) => day.balance);
  const highest = Math.max(1, ...balances);
  const lowest = Math.min(-1, ...balances);
  const yOf = (kcal) => MARGIN + ((highest - kcal) / (highest - lowest)) * (HEIGHT - 2 * MARGIN);

  const describe = ({ date, state, balance }) =>
    `${format.weekday(date)}, ${t(`dashboard.states.${state}`, { kcal: format.signed(balance) })}`;

  function renderBar({ date, state, balance }) {
    const color = balance > 0 ? colors.warm : colors.accent;
    return (
      <Rect
        key={date}
        x={`${(weekdayOf(date) - 0.8) * COLUMN_PERCENT}%`}
        width={`${0.6 * COLUMN_PERCENT}%`}
        y={yOf(Math.max(balance, 0))}
        height={Math.max(MIN_BAR, Math.abs(yOf(balance) - yOf(0)))}
        rx={4}
        fill={color}
        {...(state === 'unfinished' && { fillOpacity: 0.15, stroke: color, strokeDasharray: [4, 3] })}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={`${t('dashboard.chart')}. ${days.map(describe).join('. ')}`}>
      <Svg width="100%" height={HEIGHT}>
        {days.filter(isKnown).map(renderBar)}
        <Line x1="0" x2="100%" y1={yOf(0)} y2={yOf(0)} stroke={colors.edge} />
      </Svg>
      <View className="flex-row">
        {days.map(({ date, state, balance }) => (
          <View key={date} className="flex-1 items-center gap-0.5">
            <Text variant="label" tone="muted" maxFontSizeMultiplier={1.2}>
              {format.day(date, 'weekdayShort')}
            </Text>
            <Text variant="meta" allowFontScaling={false}>
              {state === 'unknown' ? '?' : format.signed(balance)}
            </Text>
            {state === 'unfinished' && (
              <Text variant="meta" tone="muted" allowFontScaling={false} className="text-center">
                {t('dashboard.soFar')}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
