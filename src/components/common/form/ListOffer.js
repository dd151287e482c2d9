import { ScrollView } from 'react-native';
import useLocale from '../../../hooks/useLocale';
import { MAX_LIST_ITEMS } from '../../../services/schemas/fields';
import Button from '../Button';
import Text from '../Text';
import Reading from './Reading';

/** Offers to add each of the `items` of a pasted list by itself. */
export default function ListOffer({ items, wordingOf = String, label, onAccept, onDecline }) {
  const { t } = useLocale();
  return (
    <Reading title={t('common.onePerLine')} onDecline={onDecline}>
      <ScrollView nestedScrollEnabled persistentScrollbar tabIndex={0} className="max-h-20 px-3">
        <Text variant="note">{items.slice(0, MAX_LIST_ITEMS).map(wordingOf).join(' · ')}</Text>
      </ScrollView>
      <Button kind="text" title={label} onPress={onAccept} className="self-end" />
    </Reading>
  );
}
