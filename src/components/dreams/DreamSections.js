import { router } from 'expo-router';
import { memo, useState } from 'react';
import useLiveQuery from '../../hooks/useLiveQuery';
import useLocale from '../../hooks/useLocale';
import { readDreams } from '../../services/dreams';
import Button from '../common/Button';
import Card from '../common/Card';
import List from '../common/List';
import Loaded from '../common/Loaded';
import Pill from '../common/Pill';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

// Each section grows by itself, so that a long one does not bury the next.
const FIRST_LIMITS = { short: 10, long: 10, lifetime: 10 };

const DreamCard = memo(function DreamCard({ dream }) {
  const { t } = useLocale();
  return (
    <Card>
      <Touchable
        label={dream.achieved ? `${dream.title}, ${t('dreams.achieved')}` : dream.title}
        onPress={() => router.navigate(`/dream/${dream.id}`)}
        className="min-h-14 items-start justify-center gap-1 px-4 py-3"
      >
        <Text variant="item" className="max-w-full">
          {dream.title}
        </Text>
        {dream.summary !== '' && (
          <Text tone="muted" numberOfLines={2} className="max-w-full">
            {dream.summary}
          </Text>
        )}
        {dream.achieved && <Pill tone="good" icon="checkmark" text={t('dreams.achieved')} />}
      </Touchable>
    </Card>
  );
});

const toRows = ({ horizon, dreams, hasMore }) => [
  { id: horizon, type: 'heading', horizon },
  ...dreams.map((dream) => ({ id: dream.id, type: 'dream', dream })),
  ...(dreams.length === 0 ? [{ id: `${horizon}-empty`, type: 'empty', horizon }] : []),
  ...(hasMore ? [{ id: `${horizon}-more`, type: 'more', horizon }] : []),
];

export default function DreamSections() {
  const { t } = useLocale();
  const [limits, setLimits] = useState(FIRST_LIMITS);
  const result = useLiveQuery(readDreams, limits);

  function renderRow({ item: { type, horizon, dream } }) {
    if (type === 'dream') return <DreamCard dream={dream} />;
    if (type === 'heading') {
      return (
        <Text variant="section" level={2} className="pt-3">
          {t(`dreams.horizons.${horizon}`)}
        </Text>
      );
    }
    if (type === 'empty') {
      return (
        <Text tone="muted" className="rounded-card border border-dashed border-edge p-4">
          {t(`dreams.empty.${horizon}`)}
        </Text>
      );
    }
    const showMore = () => setLimits({ ...limits, [horizon]: limits[horizon] * 3 });
    return <Button kind="text" title={t('dreams.showMore')} onPress={showMore} />;
  }

  return (
    <Loaded result={result}>
      {(sections) => <List data={sections.flatMap(toRows)} renderItem={renderRow} />}
    </Loaded>
  );
}
