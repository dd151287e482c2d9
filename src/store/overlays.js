// What lies over the screens: sheets, and at most one question above them.
import { create } from 'zustand';
import { awaitOverlay, awaitReplacement } from './arrival';

export const useOverlays = create(() => ({ sheets: [], question: null }));

export const isCovered = ({ sheets, question }) => sheets.length > 0 || question !== null;

function cover(overlays) {
  useOverlays.setState(overlays);
  awaitOverlay();
}

function uncover(overlays) {
  useOverlays.setState(overlays);
  awaitReplacement();
}

/** A sheet that is opened from another, as iOS's pickers are, covers it until it closes. */
export const openSheet = (title, content) =>
  cover(({ sheets }) => ({ sheets: [...sheets, { title, content }] }));

export const closeSheet = () => uncover(({ sheets }) => ({ sheets: sheets.slice(0, -1) }));

/**
 * Resolves to the `value` of the chosen one of `question.choices`, or to null if the person cancels.
 * `question` holds the props of a `Question`.
 */
export const ask = (question) =>
  new Promise((resolve) => {
    function answer(value) {
      uncover({ question: null });
      resolve(value);
    }
    useOverlays.getState().question?.answer(null);
    cover({ question: { ...question, answer } });
  });

/** Asks before something that cannot be undone, and resolves to whether the person agreed to the `action`. */
export const askToConfirm = async ({ action, ...question }) =>
  (await ask({ tone: 'danger', choices: [{ label: action, value: true }], ...question })) === true;

export function closeOverlays() {
  useOverlays.getState().question?.answer(null);
  useOverlays.setState({ sheets: [] });
}
