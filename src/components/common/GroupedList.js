import { View } from 'react-native';
import List from './List';
import Text from './Text';

export const SCREENFUL = 14;

function Heading({ title, detail }) {
  return (
    <View className="flex-row justify-between gap-2 px-1 pb-1 pt-2.5">
      <Text variant="label" tone="muted" level={2} className="shrink">
        {title}
      </Text>
      {detail && (
        <Text variant="note" tone="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const frameOf = (index, rows) =>
  `${index === 0 ? 'rounded-t-card border-t' : ''} ${index === rows.length - 1 ? 'rounded-b-card' : ''}`;

/** The items of a `GroupedList`, from groups of { id, title, detail?, rows }. */
export const toItems = (groups) =>
  groups.flatMap(({ rows, ...heading }) => [
    heading,
    ...rows.map((row, index) => ({ id: row.id, row, frame: frameOf(index, rows) })),
  ]);

/** A virtualised list in which the rows under each heading share one card. */
export default function GroupedList({ renderRow, ...props }) {
  const renderItem = ({ item }) =>
    item.row ? (
      <View className={`overflow-hidden border-x border-b border-line bg-surface ${item.frame}`}>
        {renderRow(item.row)}
      </View>
    ) : (
      <Heading title={item.title} detail={item.detail} />
    );
  return (
    <List
      renderItem={renderItem}
      contentContainerClassName="px-4 pb-36"
      initialNumToRender={SCREENFUL}
      {...props}
    />
  );
}
