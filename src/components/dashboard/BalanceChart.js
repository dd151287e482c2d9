import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import useColors from '../../hooks/useColors';
import useLocale from '../../hooks/useLocale';
import Text from '../common/Text';

const HEIGHT = 140;
const MARGIN = 6;
const MIN_BAR = 2;
const COLUMN_PERCENT = 100 / 7;

/** A bar for each logged day, above or below the zero line. */
export default function BalanceChart({ days }) {
  const { t, format } = useLocale();
  const colors = useColors();

  const balances = days.filter((day) => day.isLogged).map((day) => day.balance);
  const highest = Math.max(1, ...balances);
  const lowest = Math.min(-1, ...balances);
  const yOf = (kcal) => MARGIN + ((highest - kcal) / (highest - lowest)) * (HEIGHT - 2 * MARGIN);

  const describe = ({ date, isLogged, balance }) =>
    `${format.weekday(date)}, ${isLogged ? t('common.kcal', { kcal: format.signed(balance) }) : t('dashboard.notLogged')}`;

  return (
    <View accessible role="img" aria-label={`${t('dashboard.chart')}. ${days.map(describe).join('. ')}`}>
      <Svg width="100%" height={HEIGHT}>
        {days.map(
          ({ date, isLogged, balance }, index) =>
            isLogged && (
              <Rect
                key={date}
                x={`${(index + 0.2) * COLUMN_PERCENT}%`}
                width={`${0.6 * COLUMN_PERCENT}%`}
                y={yOf(Math.max(balance, 0))}
                height={Math.max(MIN_BAR, Math.abs(yOf(balance) - yOf(0)))}
                rx={4}
                fill={balance > 0 ? colors.warm : colors.accent}
              />
            ),
        )}
        <Line x1="0" x2="100%" y1={yOf(0)} y2={yOf(0)} stroke={colors.edge} />
      </Svg>
      <View className="flex-row">
        {days.map(({ date, isLogged, balance }) => (
          <View key={date} className="flex-1 items-center gap-0.5">
            <Text variant="label" tone="muted" maxFontSizeMultiplier={1.2}>
              {format.day(date, 'weekdayShort')}
            </Text>
            <Text variant="meta" allowFontScaling={false}>
              {isLogged ? format.signed(balance) : '·'}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
