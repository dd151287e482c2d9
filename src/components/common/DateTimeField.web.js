import Field, { inputFrame } from './Field';

/** The browser's own date or time input. */
export default function DateTimeField({ mode, label, value, onChange, error, hint, className, onKeyDown }) {
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onKeyDown={onKeyDown}
        className={`w-full min-w-0 font-regular text-input text-body outline-accent dark:scheme-dark ${inputFrame(error)}`}
      />
    </Field>
  );
}
