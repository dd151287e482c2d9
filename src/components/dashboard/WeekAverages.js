import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Figure from './Figure';

export default function WeekAverages({ averages }) {
  const { t, format } = useLocale();

  function renderFigure([name, { average, dayCount }]) {
    const isKcal = name.startsWith('kcal');
    const value = isKcal ? t('common.kcal', { kcal: Math.round(average) }) : format.number(average);
    const over = t(isKcal ? 'dashboard.overLoggedDays' : 'dashboard.overDays', { count: dayCount });
    return (
      <Figure
        key={name}
        label={t(`dashboard.averages.${name}`)}
        value={average === null ? '–' : value}
        note={average === null ? t('dashboard.notLogged') : over}
        className="w-1/2 pr-2"
      />
    );
  }

  return <View className="flex-row flex-wrap gap-y-3">{Object.entries(averages).map(renderFigure)}</View>;
}
