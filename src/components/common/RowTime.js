import useLocale from '../../hooks/useLocale';
import Text from './Text';

const STATUS_TONES = { late: 'warm', next: 'accent' };

/** The time at the end of a row. A `status` goes above it, so that the title keeps its room, unless it `isBelowTitle`. */
export default function RowTime({ text, status, isBelowTitle = false }) {
  const { t } = useLocale();
  return (
    <Text
      variant="label"
      tone={STATUS_TONES[status] ?? 'muted'}
      className={isBelowTitle ? '' : 'min-w-12 text-right'}
    >
      {status ? [t(`tasks.${status}`), text].join(isBelowTitle ? ' · ' : '\n') : text}
    </Text>
  );
}
