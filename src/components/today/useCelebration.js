import { useEffect, useState } from 'react';
import { agreeOn } from '../../utils/records';
import { isFinished } from '../../utils/rules/tasks';
import useDay from './useDay';

const CELEBRATION_MS = 5000;

const standingOf = ({ day, progress }) => ({ day, total: progress.total, isFinished: isFinished(progress) });

/** True for a moment after the tick that finishes a day. Opening a finished day, or deleting its last open task, is not that. */
export default function useCelebration() {
  const standing = useDay(standingOf);
  const [before, setBefore] = useState(standing);
  const [isCelebrating, setIsCelebrating] = useState(false);
  if (before !== standing) {
    setBefore(standing);
    setIsCelebrating(agreeOn(['day', 'total'], before, standing) && standing.isFinished);
  }

  useEffect(() => {
    if (!isCelebrating) return;
    const timer = setTimeout(() => setIsCelebrating(false), CELEBRATION_MS);
    return () => clearTimeout(timer);
  }, [isCelebrating]);

  return isCelebrating;
}
