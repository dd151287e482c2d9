import Field, { inputFrame } from './Field';
import Input from './Input';

export default function TextField({ hint, className, inputClassName = '', ...props }) {
  const { label, error, focusRequest } = props;
  return (
    <Field label={label} error={error} hint={hint} focusRequest={focusRequest} className={className}>
      <Input className={`${inputFrame(error)} ${inputClassName}`} {...props} />
    </Field>
  );
}
