import { ActivityIndicator } from 'react-native';
import useLocale from '../../hooks/useLocale';
import EmptyState from './EmptyState';

/** Draws `children(data)` once a live query has data. A failed read never passes for an empty list. */
export default function Loaded({ result, children }) {
  const { t } = useLocale();
  if (result.hasFailed) {
    const retry = { label: t('common.retry'), onPress: result.retry };
    return <EmptyState icon="alert-circle-outline" text={t('failures.read')} action={retry} />;
  }
  if (result.data === undefined) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} colorClassName="accent-edge" className="p-8" />
    );
  }
  if (result.data === null) return <EmptyState icon="help-circle-outline" text={t('failures.gone')} />;
  return children(result.data);
}
