// What lies over the screens: sheets, and at most one question above them.
import { create } from 'zustand';
import { beginArrival } from './arrival';

export const useOverlays = create(() => ({ sheets: [], question: null }));

function changeOverlays(overlays) {
  useOverlays.setState(overlays);
  beginArrival();
}

/** A sheet that is opened from another, as iOS's pickers are, covers it until it closes. */
export const openSheet = (title, content) =>
  changeOverlays(({ sheets }) => ({ sheets: [...sheets, { title, content }] }));

export const closeSheet = () => changeOverlays(({ sheets }) => ({ sheets: sheets.slice(0, -1) }));

/**
 * Resolves to the `value` of the chosen one of `question.choices`, or to null if the person cancels.
 * `question` holds the props of a `Question`.
 */
export const ask = (question) =>
  new Promise((resolve) => {
    function answer(value) {
      changeOverlays({ question: null });
      resolve(value);
    }
    useOverlays.getState().question?.answer(null);
    changeOverlays({ question: { ...question, answer } });
  });

/** Asks before something that cannot be undone, and resolves to whether the person agreed to the `action`. */
export const askToConfirm = async ({ action, ...question }) =>
  (await ask({ tone: 'danger', choices: [{ label: action, value: true }], ...question })) === true;

export function closeOverlays() {
  useOverlays.getState().question?.answer(null);
  useOverlays.setState({ sheets: [] });
}
