import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { FIELD_CAPACITY } from '../../../utils/text';
import Field, { inputFrame } from './Field';

/** Takes the focus whenever `focusRequest` is a new value. An `isCompact` one has its label as its placeholder. */
export default function TextField({
  label,
  error,
  hint,
  onChange,
  focusRequest,
  isCompact = false,
  className,
  inputClassName = '',
  ...props
}) {
  const input = useRef(null);

  useEffect(() => {
    if (focusRequest) input.current.focus();
  }, [focusRequest]);

  return (
    <Field
      label={!isCompact && label}
      error={error}
      hint={hint}
      focusRequest={focusRequest}
      className={className}
    >
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        maxLength={FIELD_CAPACITY}
        onChangeText={onChange}
        placeholder={isCompact ? label : undefined}
        placeholderTextColorClassName="accent-muted"
        textAlignVertical="center"
        className={`min-w-0 font-regular text-[16px] text-body outline-accent ${inputFrame(error, isCompact)} ${inputClassName}`}
        {...props}
      />
    </Field>
  );
}
