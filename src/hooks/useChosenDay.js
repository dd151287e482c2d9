import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useMoment } from '../store/moment';
import { laterOf } from '../utils/days';
import useDayParam from './useDayParam';
import useToday from './useToday';

/** The day on screen and a way to change it. Today is kept as no `?date=` at all, so it moves on at midnight. */
export default function useChosenDay() {
  const today = useToday();
  const day = useDayParam();
  const navigation = useNavigation();

  // Once the date has changed, only a day that is still ahead stays in view.
  useEffect(
    () =>
      useMoment.subscribe((moment, before) => {
        if (moment.today !== before.today && day <= laterOf(moment.today, before.today)) {
          navigation.setParams({ date: undefined });
        }
      }),
    [day, navigation],
  );

  return [day, (chosen) => navigation.setParams({ date: chosen === today ? undefined : chosen })];
}
