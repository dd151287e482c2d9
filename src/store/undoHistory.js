// What Undo can take back, oldest first. A step is { message, values, topics, changeSets }, where
// `message` is the key of its toast.
import { create } from 'zustand';

export const useUndoHistory = create(() => ({ steps: [] }));

/** With `joinsItsKind`, as for deletes, several in a row make one step. */
export function recordStep({ joinsItsKind, ...step }) {
  if (step.changeSets.length === 0) return;
  useUndoHistory.setState(({ steps }) => {
    const last = steps.at(-1);
    if (!joinsItsKind || last?.message !== step.message) return { steps: [...steps, step] };
    return {
      steps: [...steps.slice(0, -1), { ...step, changeSets: [...last.changeSets, ...step.changeSets] }],
    };
  });
}

export const dropStep = (step) =>
  useUndoHistory.setState(({ steps }) => ({ steps: steps.filter((other) => other !== step) }));

export const forgetSteps = () => useUndoHistory.setState({ steps: [] });
