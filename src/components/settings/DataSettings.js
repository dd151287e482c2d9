import { Uniwind } from 'uniwind';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { deleteEverything } from '../../services/lifecycle';
import { askToConfirm } from '../../store/overlays';
import Button from '../common/Button';
import Section from '../common/Section';
import Text from '../common/Text';

export default function DataSettings() {
  const { t } = useLocale();
  const ask = (step) =>
    askToConfirm({
      title: t(`settings.data.${step}.title`),
      message: t(`settings.data.${step}.message`),
      action: t('common.delete'),
    });

  async function deleteAll() {
    if (!(await ask('first')) || !(await ask('second'))) return;
    await deleteEverything();
    Uniwind.setTheme('system');
  }

  return (
    <Section title={t('settings.data.title')}>
      <Text tone="muted">{t('settings.data.where')}</Text>
      <Button
        kind="remove"
        icon="trash-outline"
        title={t('settings.data.deleteAll')}
        onPress={() => attempt(deleteAll())}
      />
    </Section>
  );
}
