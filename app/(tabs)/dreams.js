import AddButton from '../../src/components/common/AddButton';
import Screen from '../../src/components/common/Screen';
import DreamSections from '../../src/components/dreams/DreamSections';
import openForm from '../../src/hooks/openForm';
import useLocale from '../../src/hooks/useLocale';

export default function DreamsRoute() {
  const { t } = useLocale();
  return (
    <Screen isTab title={t('tabs.dreams')}>
      <DreamSections />
      <AddButton label={t('dreams.add')} onPress={() => openForm('dream')} />
    </Screen>
  );
}
