import { useEffect, useRef } from 'react';
import Clearable from './Clearable';
import Field, { inputFrame } from './Field';

// The browser gives a half-typed date or time as '', which would pass for "none".
const HALF_TYPED = '?';

/** The browser's own date or time input. */
export default function DateTimeField({ mode, value, onChange, clearLabel, onKeyDown, ...field }) {
  const { label, error } = field;
  const input = useRef(null);

  // React sees no change between half typed and cleared, and would leave the digits there.
  useEffect(() => {
    if (value === '') input.current.value = '';
  }, [value]);

  function report({ target }) {
    const typed = target.validity.badInput ? HALF_TYPED : target.value;
    if (typed !== value) onChange(typed);
  }

  return (
    <Field {...field}>
      <Clearable clearLabel={clearLabel} value={value} onChange={onChange}>
        <input
          ref={input}
          type={mode}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value === HALF_TYPED ? '' : value}
          onChange={report}
          onKeyUp={report}
          onKeyDown={onKeyDown}
          className={`w-full min-w-0 font-regular text-input text-body outline-accent dark:scheme-dark ${inputFrame(error)}`}
        />
      </Clearable>
    </Field>
  );
}
