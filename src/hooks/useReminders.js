import { useEffect } from 'react';
import { showScreen } from '../services/navigation';
import { startReminders } from '../services/reminders/engine';

const SCREENS = { task: '/', event: '/calendar', sport: '/sport' };

const showItem = ({ kind, itemId, day }) =>
  showScreen(SCREENS[kind], kind === 'task' ? { date: day, task: itemId } : { date: day });

/** Runs the reminder engine, and opens what a tapped reminder is about. */
export default function useReminders() {
  useEffect(() => startReminders({ onOpen: showItem }), []);
}
