// What lies over the screens: at most one sheet, and one question above it.
import { create } from 'zustand';

export const useOverlays = create(() => ({ sheet: null, question: null }));

export const openSheet = (title, content) => useOverlays.setState({ sheet: { title, content } });

export const closeSheet = () => useOverlays.setState({ sheet: null });

/**
 * Asks before something that cannot be undone, and resolves to whether the person agreed.
 * `question` holds the props of a `Confirmation`.
 */
export const askToConfirm = (question) =>
  new Promise((resolve) => {
    function answer(agreed) {
      useOverlays.setState({ question: null });
      resolve(agreed);
    }
    useOverlays.setState({ question: { ...question, answer } });
  });

export function closeOverlays() {
  useOverlays.getState().question?.answer(false);
  closeSheet();
}
