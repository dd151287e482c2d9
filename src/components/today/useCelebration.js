import { useEffect, useState } from 'react';
import { agreeOn } from '../../utils/records';
import { isFinished } from '../../utils/rules/tasks';

const CELEBRATION_MS = 5000;

/** True for a moment after the tick that finishes a day. Opening a finished day, or deleting its last open task, is not that. */
export default function useCelebration(progress) {
  const [before, setBefore] = useState(progress);
  const [isCelebrating, setIsCelebrating] = useState(false);
  if (!agreeOn(['date', 'total', 'doneCount'], before, progress)) {
    setBefore(progress);
    setIsCelebrating(agreeOn(['date', 'total'], before, progress) && isFinished(progress));
  }

  useEffect(() => {
    if (!isCelebrating) return;
    const timer = setTimeout(() => setIsCelebrating(false), CELEBRATION_MS);
    return () => clearTimeout(timer);
  }, [isCelebrating]);

  return isCelebrating;
}
