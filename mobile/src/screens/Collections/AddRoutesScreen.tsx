import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { nameFilter } from '@dustline/core/collection/listing';
import { formatCount } from '@dustline/core/text/count';
import { ActionButton } from '../../components/kit/ActionButton';
import { pageContent, Screen } from '../../components/kit/Screen';
import { SearchField } from '../../components/kit/SearchField';
import { EmptyState } from '../../components/kit/States';
import { useAction } from '../../hooks/useAction';
import { useCollection } from '../../hooks/useCollections';
import { useFeature, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { RouteChoiceRow } from '../Routes/RouteRow';
import { useSelection } from '../Routes/useSelection';

export function AddRoutesScreen({
  route: { params },
  navigation,
}: ScreenProps<'AddRoutes'>): ReactElement {
  const { moveRoutes } = useSession().collections;
  const { members } = useCollection(params.collectionId);
  const others = useFeature('library', (state) => state.routes).filter(
    (route) => !members.includes(route),
  );
  const [query, setQuery] = useState('');
  const { chosen, toggle } = useSelection();
  const add = useAction(() =>
    moveRoutes([...chosen], params.collectionId).then(() => navigation.goBack()),
  );
  return (
    <Screen
      title="Add routes"
      scrolls={false}
      footer={
        <ActionButton
          label={chosen.size > 0 ? `Move in ${formatCount(chosen.size, 'route')}` : 'Choose routes'}
          disabled={chosen.size === 0}
          action={add}
        />
      }
    >
      <FlatList
        data={others.filter(nameFilter(query))}
        renderItem={({ item }) => (
          <RouteChoiceRow route={item} checked={chosen.has(item.id)} onToggle={toggle} />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          <SearchField label="Search routes" value={query} onChange={setQuery} />
        }
        ListEmptyComponent={
          others.length > 0 ? (
            <EmptyState icon="search" title="No route has that name" />
          ) : (
            <EmptyState
              icon="trail-sign"
              title="No other routes"
              detail="Plan or import one in the Routes tab."
            />
          )
        }
      />
    </Screen>
  );
}
