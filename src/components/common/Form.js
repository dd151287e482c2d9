import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import useLocale from '../../hooks/useLocale';
import { askToConfirm } from '../../store/overlays';
import Button from './Button';
import FormBody from './FormBody';

/** A screen's `useForm`, with its Save button and a question before changes are thrown away. */
export default function Form({
  form,
  onSave = () => form.submit(() => router.back()),
  secondButton,
  children,
}) {
  const { t } = useLocale();
  const navigation = useNavigation();

  usePreventRemove(form.isChanged, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
      icon: 'create-outline',
    };
    if (form.isFinished() || (await askToConfirm(question))) navigation.dispatch(data.action);
  });

  const footer = (
    <>
      {secondButton}
      <Button title={t('common.save')} onPress={onSave} className="grow" />
    </>
  );
  return <FormBody footer={footer}>{children}</FormBody>;
}
