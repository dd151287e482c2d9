import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import Field, { inputFrame } from './Field';

/** Takes the focus whenever `focusRequest` is a new value. */
export default function TextField({ label, error, hint, onChange, focusRequest, className, ...props }) {
  const input = useRef(null);

  useEffect(() => {
    if (focusRequest) input.current.focus();
  }, [focusRequest]);

  return (
    <Field label={label} error={error} hint={hint} focusRequest={focusRequest} className={className}>
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        onChangeText={onChange}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`font-regular text-[16px] text-body outline-accent ${inputFrame(error)} ${props.multiline ? 'h-36 py-4' : ''}`}
        {...props}
      />
    </Field>
  );
}
