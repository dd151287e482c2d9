import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { FIELD_CAPACITY } from '../../../utils/text';

/** Every text input, without a frame. It takes the focus whenever `focusRequest` is a new value. */
export default function Input({ label, error, onChange, focusRequest, className, ...props }) {
  const input = useRef(null);

  useEffect(() => {
    if (focusRequest) input.current.focus();
  }, [focusRequest]);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      aria-invalid={Boolean(error)}
      autoComplete="off"
      maxLength={FIELD_CAPACITY}
      onChangeText={onChange}
      placeholderTextColorClassName="accent-muted"
      textAlignVertical="center"
      className={`min-w-0 font-regular text-[16px] text-body outline-accent ${className}`}
      {...props}
    />
  );
}
