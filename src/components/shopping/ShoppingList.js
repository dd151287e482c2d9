import { useState } from 'react';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import SegmentTabs from '../common/SegmentTabs';
import Extras from './Extras';
import MenuLines from './MenuLines';

const SOURCES = ['menu', 'extra'];

export default function ShoppingList() {
  const { t } = useLocale();
  const [source, setSource] = useState('menu');
  return (
    <>
      <View className="px-4 pb-3">
        <SegmentTabs
          options={SOURCES}
          titleOf={(option) => t(`shopping.sources.${option}`)}
          value={source}
          onChange={setSource}
        />
      </View>
      {source === 'menu' ? <MenuLines /> : <Extras />}
    </>
  );
}
