import { ActivityIndicator, ScrollView } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { useDatabase } from '../../store/database';
import WaysOut from '../data/WaysOut';
import EmptyState from './EmptyState';

function FailedRead({ onRetry }) {
  const { t } = useLocale();
  const isDamaged = useDatabase((database) => database.isDamaged);
  const retry = { label: t('common.retry'), onPress: onRetry };
  return (
    <ScrollView>
      <EmptyState
        icon="alert-circle-outline"
        text={t(isDamaged ? 'storage.partlyDamaged' : 'failures.read')}
        action={retry}
      />
      {isDamaged && <WaysOut />}
    </ScrollView>
  );
}

/** Draws `children(data)` once a live query has data. A failed read never passes for an empty list. */
export default function Loaded({ result, children }) {
  const { t } = useLocale();
  if (result.hasFailed) return <FailedRead onRetry={result.retry} />;
  if (result.data === undefined) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} colorClassName="accent-edge" className="p-8" />
    );
  }
  if (result.data === null) return <EmptyState icon="help-circle-outline" text={t('failures.gone')} />;
  return children(result.data);
}
