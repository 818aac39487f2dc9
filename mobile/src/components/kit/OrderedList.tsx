import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { colors, sizes, space, surfaces } from '../../config/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { RoundButton } from './RoundButton';

interface OrderedListProps<Item> {
  items: Item[];
  onChange: (items: Item[]) => void;
  renderItem: (item: Item, index: number) => ReactNode;
  /** What stands between an item and the next. */
  renderLink?: (item: Item, next: Item) => ReactNode;
  header?: ReactElement;
}

/** A page's list that is put in order by dragging a handle, or with the buttons that do the same. */
export function OrderedList<Item extends { id: string; name: string }>({
  items,
  onChange,
  renderItem,
  renderLink,
  header,
}: OrderedListProps<Item>): ReactElement {
  const [isLifted, setLifted] = useState(false);
  const swap = (a: number, b: number): void =>
    onChange(items.map((item, i) => (i === a ? items[b] : i === b ? items[a] : item)));
  return (
    <DraggableFlatList
      data={items}
      keyExtractor={({ id }) => id}
      // A lifted row must take the finger before the list's scrolling does, and otherwise leave it.
      activationDistance={isLifted ? 1 : space.gutter}
      onDragBegin={() => setLifted(true)}
      onDragEnd={({ data, from, to }) => {
        setLifted(false);
        if (from !== to) onChange(data);
      }}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item, drag, isActive }) => {
        const index = items.indexOf(item);
        const next = items[index + 1];
        return (
          <Column gap="sm" style={styles.entry}>
            <Row gap="xs" style={[styles.card, isActive && styles.lifted]}>
              <Pressable
                aria-hidden
                tabIndex={-1}
                delayLongPress={1}
                onLongPress={drag}
                style={styles.handle}
              >
                <Icon name="reorder-two" color="quiet" />
              </Pressable>
              <Column grow gap="sm">
                {renderItem(item, index)}
              </Column>
              <Column gap="xs">
                <RoundButton
                  small
                  repeats
                  icon="chevron-up"
                  label={`Move ${item.name} up`}
                  disabled={index === 0}
                  onPress={() => swap(index, index - 1)}
                />
                <RoundButton
                  small
                  repeats
                  icon="chevron-down"
                  label={`Move ${item.name} down`}
                  disabled={!next}
                  onPress={() => swap(index, index + 1)}
                />
              </Column>
            </Row>
            {next && renderLink?.(item, next)}
          </Column>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  header: { paddingBottom: space.md },
  entry: { paddingBottom: space.sm },
  card: { ...surfaces.card, paddingVertical: space.sm, paddingRight: space.sm },
  lifted: { borderColor: colors.accent, backgroundColor: colors.raised },
  handle: {
    width: sizes.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
