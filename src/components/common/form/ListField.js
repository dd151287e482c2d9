import { IS_BROWSER } from '../../../utils/platform';
import TextField from './TextField';

/** One line that Enter submits, and that keeps the line breaks of a pasted list, which a one-line input drops. */
export default function ListField({ onSubmit, ...props }) {
  // React Native for the web has no `submitBehavior`.
  function submitOnEnter(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextField
      multiline
      enterKeyHint="done"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      inputClassName="max-h-28 py-4"
      {...(IS_BROWSER && {
        onKeyPress: submitOnEnter,
        rows: 1,
        style: { fieldSizing: 'content', resize: 'none' },
      })}
      {...props}
    />
  );
}
