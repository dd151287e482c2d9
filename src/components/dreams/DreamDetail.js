import { ScrollView, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { deleteDream, toggleAchieved } from '../../services/dreams';
import { attempt } from '../../services/failures';
import { openForm } from '../../services/navigation';
import { openLink } from '../../services/system';
import { linkLabel } from '../../utils/rules/dreams';
import Button from '../common/Button';
import Card from '../common/Card';
import DeleteButton from '../common/DeleteButton';
import SwitchRow from '../common/form/SwitchRow';
import Icon from '../common/Icon';
import LeadCard from '../common/LeadCard';
import Pill from '../common/Pill';
import Section from '../common/Section';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

function DreamLink({ link }) {
  return (
    <Touchable
      role="link"
      label={linkLabel(link)}
      onPress={() => openLink(link.url)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text variant="item" tone="accent">
          {linkLabel(link)}
        </Text>
        <Text variant="note" tone="muted" numberOfLines={1}>
          {link.url}
        </Text>
      </View>
      <Icon name="open-outline" size={18} tone="accent" />
    </Touchable>
  );
}

export default function DreamDetail({ dream }) {
  const { t } = useLocale();
  const { id, title, horizon, note, links, achieved } = dream;
  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-6">
      <LeadCard className="items-start gap-2">
        <Pill icon="sparkles" tone="white" text={t(`dreams.horizons.${horizon}`)} />
        <Text variant="figure" tone="white" level={2} className="max-w-full">
          {title}
        </Text>
      </LeadCard>
      <Card className="px-4 py-2">
        <SwitchRow
          label={t('dreams.achieved')}
          value={achieved}
          onChange={() => attempt(toggleAchieved(id))}
        />
      </Card>
      {note !== '' && (
        <Section title={t('dreams.note')}>
          <Text variant="input" selectable>
            {note}
          </Text>
        </Section>
      )}
      {links.length > 0 && (
        <Section title={t('dreams.links.title')}>
          {links.map((link) => (
            <DreamLink key={link.id} link={link} />
          ))}
        </Section>
      )}
      <Button icon="create-outline" title={t('common.edit')} onPress={() => openForm('dream', { id })} />
      <DeleteButton name={title} onDelete={() => deleteDream(id)} />
    </ScrollView>
  );
}
