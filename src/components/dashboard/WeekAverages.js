import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Figure from './Figure';

export default function WeekAverages({ averages }) {
  const { t, format } = useLocale();

  function renderFigure([name, { average, total, dayCount }]) {
    const show = (amount) =>
      name.startsWith('kcal') ? t('common.kcal', { kcal: Math.round(amount) }) : format.number(amount);
    const note = t(name === 'kcalIn' ? 'dashboard.overFinishedDays' : 'dashboard.overDays', {
      count: dayCount,
      total: show(total),
    });
    return (
      <Figure
        key={name}
        label={t(`dashboard.averages.${name}`)}
        value={average === null ? '–' : show(average)}
        note={
          average === null ? t(name === 'kcalIn' ? 'dashboard.noFinishedDay' : 'dashboard.notBegun') : note
        }
        className="w-1/2 pr-2"
      />
    );
  }

  return <View className="flex-row flex-wrap gap-y-3">{Object.entries(averages).map(renderFigure)}</View>;
}
