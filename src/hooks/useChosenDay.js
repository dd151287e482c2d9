import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import useDayParam from './useDayParam';
import useToday from './useToday';

/** The day on screen and a way to change it. Today is kept as no `?date=` at all, so it moves on at midnight. */
export default function useChosenDay() {
  const today = useToday();
  const navigation = useNavigation();
  const { date } = useLocalSearchParams();

  useEffect(() => {
    if (date === today) navigation.setParams({ date: undefined });
  }, [date, today, navigation]);

  const choose = (day) => navigation.setParams({ date: day === today ? undefined : day });
  return [useDayParam(), choose];
}
