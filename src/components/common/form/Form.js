import useLeaveGuard from '../../../hooks/useLeaveGuard';
import useLocale from '../../../hooks/useLocale';
import { closeForm } from '../../../services/navigation';
import Button from '../Button';
import FormBody from './FormBody';

/** A screen's `useForm` with its Save button, which saves and goes back unless `onSave` does otherwise. */
export default function Form({ form, onSave, secondButton, children }) {
  const { t } = useLocale();
  useLeaveGuard(form);

  const saveAndLeave = () => form.submit(closeForm);
  const footer = (
    <>
      {secondButton}
      <Button title={t('common.save')} onPress={onSave ?? saveAndLeave} className="grow" />
    </>
  );
  return <FormBody footer={footer}>{children}</FormBody>;
}
