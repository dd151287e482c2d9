import AddButton from '../../src/components/common/AddButton';
import Screen from '../../src/components/common/Screen';
import DreamSections from '../../src/components/dreams/DreamSections';
import useLocale from '../../src/hooks/useLocale';
import { openForm } from '../../src/services/navigation';

export default function DreamsRoute() {
  const { t } = useLocale();
  return (
    <Screen isTab title={t('tabs.dreams')}>
      <DreamSections />
      <AddButton label={t('dreams.add')} onPress={() => openForm('dream')} />
    </Screen>
  );
}
