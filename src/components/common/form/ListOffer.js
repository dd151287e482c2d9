import useLocale from '../../../hooks/useLocale';
import Button from '../Button';
import Reading from './Reading';

/** Offers to add each of the `items` of a pasted list by itself. */
export default function ListOffer({ items, wordingOf = String, label, onAccept, onDecline }) {
  const { t } = useLocale();
  return (
    <Reading title={t('common.onePerLine')} text={items.map(wordingOf).join(' · ')} onDecline={onDecline}>
      <Button kind="text" title={label} onPress={onAccept} className="-mr-4 max-w-32" />
    </Reading>
  );
}
