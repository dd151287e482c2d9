import TextField from './TextField';

/** Holds what was typed; the form's schema reads it, with a comma or a dot. */
export default function NumberField({ isDecimal = false, ...props }) {
  return <TextField inputMode={isDecimal ? 'decimal' : 'numeric'} selectTextOnFocus {...props} />;
}
