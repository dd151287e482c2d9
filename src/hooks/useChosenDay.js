import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useMoment } from '../store/moment';
import useDayParam from './useDayParam';
import useToday from './useToday';

/** The day on screen and a way to change it. Today is kept as no `?date=` at all, so it moves on at midnight. */
export default function useChosenDay() {
  const today = useToday();
  const day = useDayParam();
  const navigation = useNavigation();

  // An address may also name today by its date, and someone who is there moves on too.
  useEffect(
    () =>
      useMoment.subscribe((moment, before) => {
        if (moment.today !== before.today && day === before.today) navigation.setParams({ date: undefined });
      }),
    [day, navigation],
  );

  return [day, (chosen) => navigation.setParams({ date: chosen === today ? undefined : chosen })];
}
