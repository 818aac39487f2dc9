import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { SortOrder } from '@dustline/core/collection/listing';
import type { LatLon } from '@dustline/core/geo/point';
import { askForNewCollection } from '../../components/collection/MoveDialog';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Chips, type ChipOption } from '../../components/kit/Chips';
import { Column, Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { pageContent, Screen } from '../../components/kit/Screen';
import { SearchField } from '../../components/kit/SearchField';
import { EmptyState } from '../../components/kit/States';
import { ImportButton } from '../../components/recording/ImportButton';
import { openForPlanning } from '../../components/route/draftQuestions';
import { space } from '../../config/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useFeature, useSession } from '../../hooks/useSession';
import { hasUnsavedWork } from '../../stores/plannerStore';
import { CollectionRow } from './CollectionRow';
import { RouteChoiceRow, RouteRow } from './RouteRow';
import { SelectionBar } from './SelectionBar';
import { useLibraryRows, type LibraryRow } from './useLibraryRows';
import { useSelection } from './useSelection';

// Each row has gestures and a drawing, and the usual 21 screens of them take seconds to build.
const SCREENS_OF_ROWS = 5;

const ORDERS: ChipOption<SortOrder>[] = [
  { value: 'recent', label: 'Recent' },
  { value: 'name', label: 'Name' },
  { value: 'length', label: 'Length' },
  { value: 'nearest', label: 'Nearest' },
];

export function RoutesScreen(): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const count = useFeature(
    'library',
    ({ routes, collections }) => routes.length + collections.length,
  );
  const hasDraft = useFeature('planner', hasUnsavedWork);
  const [query, setQuery] = useState('');
  const [{ order, here }, setSort] = useState<{ order: SortOrder; here?: LatLon }>({
    order: 'recent',
  });
  const { rows, routeIds } = useLibraryRows(query, order, here);
  const [selecting, setSelecting] = useState(false);
  const { chosen, toggle, clear } = useSelection();
  const stopSelecting = (): void => {
    setSelecting(false);
    clear();
  };
  useBackButton(useIsFocused() && selecting ? stopSelecting : undefined);

  const resume = (): void => navigation.navigate('Planner');
  const plan = async (): Promise<unknown> => (await openForPlanning(session)) && resume();
  const newCollection = async (): Promise<void> => {
    const collectionId = await askForNewCollection(session, []);
    if (collectionId) navigation.navigate('AddRoutes', { collectionId });
  };
  // The place is noted once, so that rows do not change places under a moving rider's thumb.
  const sortBy = (next: SortOrder): void => {
    const { fix } = session.position.store.getState();
    const from = fix ?? session.map.store.getState().viewport?.centre;
    if (next === 'nearest' && !fix) {
      session.notices.showNotice(
        from
          ? 'With no position, this is nearest to the middle of the map.'
          : 'There is no position yet.',
      );
    }
    if (next !== 'nearest' || from) setSort({ order: next, here: from });
  };

  const renderRow = (row: LibraryRow): ReactElement => {
    if ('collection' in row) {
      const checked = row.routeIds.length > 0 && row.routeIds.every((id) => chosen.has(id));
      const choice = selecting ? { checked, onPress: () => toggle(row.routeIds) } : undefined;
      return <CollectionRow collection={row.collection} folded={row.folded} choice={choice} />;
    }
    return (
      <View style={row.isCollected && styles.collected}>
        {selecting ? (
          <RouteChoiceRow route={row.route} checked={chosen.has(row.route.id)} onToggle={toggle} />
        ) : (
          <RouteRow route={row.route} />
        )}
      </View>
    );
  };

  return (
    <Screen
      kind="tab"
      title={selecting ? `${chosen.size} selected` : 'Routes'}
      scrolls={false}
      actions={
        selecting ? (
          <>
            <RoundButton
              small
              icon="checkmark-done"
              label="Select all"
              onPress={() => toggle(routeIds)}
            />
            <RoundButton small icon="close" label="Stop selecting" onPress={stopSelecting} />
          </>
        ) : (
          count > 0 && (
            <>
              <ImportButton />
              <RoundButton small active icon="add" label="Plan a route" onPress={plan} />
            </>
          )
        )
      }
      footer={selecting && <SelectionBar routeIds={[...chosen]} onDone={stopSelecting} />}
    >
      <FlatList
        data={rows}
        extraData={selecting && chosen}
        windowSize={SCREENS_OF_ROWS}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          <Column gap="sm">
            {hasDraft && (
              <Banner
                text="You have an unsaved route."
                action={{ label: 'Continue', onPress: resume }}
              />
            )}
            {(count > 1 || !!query) && (
              <>
                <Row gap="sm">
                  <SearchField label="Search routes" value={query} onChange={setQuery} />
                  {!selecting && (
                    <RoundButton
                      small
                      icon="checkmark-circle-outline"
                      label="Select routes"
                      onPress={() => setSelecting(true)}
                    />
                  )}
                </Row>
                <Chips label="Sort by" options={ORDERS} value={order} onChange={sortBy} />
              </>
            )}
          </Column>
        }
        ListFooterComponent={
          rows.length > 0 && !selecting ? (
            <Button tone="plain" icon="albums" label="New collection" onPress={newCollection} />
          ) : null
        }
        ListEmptyComponent={
          count > 0 ? (
            <EmptyState icon="search" title="No route has that name" detail="Try fewer words." />
          ) : (
            <EmptyState
              icon="trail-sign"
              title="No routes yet – plan or import one"
              detail="Routes stay on this phone, so they open with no signal."
            >
              <Button icon="add" label="Plan a route" onPress={plan} />
              <ImportButton wide />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ collected: { marginLeft: space.lg } });
