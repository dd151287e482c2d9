import useChosenWeek from '../../../hooks/useChosenWeek';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useLocale from '../../../hooks/useLocale';
import useToday from '../../../hooks/useToday';
import useZone from '../../../hooks/useZone';
import Loaded from '../Loaded';
import Screen from '../Screen';

/** A tab about one week. `query(monday, { today, zone })` loads it, and `Content` draws the reply. */
export default function WeekScreen({ tab, query, Content }) {
  const { t } = useLocale();
  const week = useChosenWeek();
  const today = useToday();
  const zone = useZone();
  const result = useLiveQuery(query, week.monday, { today, zone });
  return (
    <Screen isTab title={t(`tabs.${tab}`)}>
      <Loaded result={result}>{(data) => <Content {...data} week={week} />}</Loaded>
    </Screen>
  );
}
