import { useState } from 'react';
import { View } from 'react-native';
import useChosenWeek from '../../hooks/useChosenWeek';
import useLiveQuery from '../../hooks/useLiveQuery';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { clearTicked, readShopping } from '../../services/shopping';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import Loaded from '../common/Loaded';
import SegmentTabs from '../common/SegmentTabs';
import WeekPicker from '../common/week/WeekPicker';
import ExtraForm from './ExtraForm';
import ShoppingRow from './ShoppingRow';

const SOURCES = ['menu', 'extra'];

export default function ShoppingList() {
  const { t } = useLocale();
  const week = useChosenWeek();
  const [chosenSource, setChosenSource] = useState('menu');
  const result = useLiveQuery(readShopping, chosenSource, week.monday);

  return (
    <Loaded result={result}>
      {({ source, monday, items }) => (
        <>
          <View className="gap-3 px-4 pb-3">
            <SegmentTabs
              options={SOURCES}
              titleOf={(option) => t(`shopping.sources.${option}`)}
              value={source}
              onChange={setChosenSource}
            />
            {source === 'menu' ? <WeekPicker monday={monday} week={week} /> : <ExtraForm monday={monday} />}
          </View>
          <List
            data={items}
            renderItem={({ item }) => <ShoppingRow item={item} />}
            empty={<EmptyState icon="cart-outline" text={t(`shopping.empty.${source}`)} />}
          />
          <Button
            kind="outline"
            title={t('shopping.clearTicked')}
            disabled={!items.some((item) => item.checked)}
            onPress={() => attempt(clearTicked(source, monday))}
            className="mx-4 my-3"
          />
        </>
      )}
    </Loaded>
  );
}
