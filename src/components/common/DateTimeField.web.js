import Field, { inputFrame } from './Field';

/** The browser's own date or time input. */
export default function DateTimeField({ mode, value, onChange, onKeyDown, ...field }) {
  const { label, error } = field;
  return (
    <Field {...field}>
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
