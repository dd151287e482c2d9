import { createContext, memo, use } from 'react';
import { View } from 'react-native';
import useUnchanged from '../../hooks/useUnchanged';
import { byId } from '../../utils/records';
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

// Rows and header come by context, so that a change to one of them does not redraw the list and all its cells.
const Contents = createContext(null);

const Header = () => use(Contents).header;

function Row({ id }) {
  const { itemsById, renderRow } = use(Contents);
  return renderRow(itemsById.get(id).row);
}

const renderItem = ({ item }) =>
  item.frame === undefined ? (
    <Heading title={item.title} detail={item.detail} />
  ) : (
    <View className={`overflow-hidden border-x border-b border-line bg-surface ${item.frame}`}>
      <Row id={item.id} />
    </View>
  );

const Outline = memo(function Outline(props) {
  return (
    <List
      header={Header}
      renderItem={renderItem}
      contentContainerClassName="px-4 pb-36"
      initialNumToRender={SCREENFUL}
      {...props}
    />
  );
});

/** A virtualised list in which the rows under each heading share one card. */
export default function GroupedList({ data, renderRow, header, ...props }) {
  const outline = useUnchanged(data.map(({ row, ...place }) => place));
  return (
    <Contents value={{ itemsById: byId(data), renderRow, header }}>
      <Outline data={outline} {...props} />
    </Contents>
  );
}
