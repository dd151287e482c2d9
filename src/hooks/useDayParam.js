import { useLocalSearchParams } from 'expo-router';
import { isDay } from '../utils/days';
import useToday from './useToday';

/** The day in a screen's `?date=`, or today when that is missing or is not a day. */
export default function useDayParam() {
  const today = useToday();
  const { date } = useLocalSearchParams();
  return isDay(date) ? date : today;
}
