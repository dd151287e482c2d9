import { useLocalSearchParams } from 'expo-router';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useLocale from '../../../hooks/useLocale';
import Loaded from '../Loaded';
import Screen from '../Screen';

function StoredRecord({ query, id, children }) {
  return <Loaded result={useLiveQuery(query, id)}>{children}</Loaded>;
}

/** A module's form route: `children(null)` for a new record, `children(record)` with `?id=`. */
export default function EditorScreen({ module, query, children }) {
  const { t } = useLocale();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t(`${module}.${id ? 'editTitle' : 'newTitle'}`)}>
      {id ? (
        <StoredRecord query={query} id={id}>
          {children}
        </StoredRecord>
      ) : (
        children(null)
      )}
    </Screen>
  );
}
