import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '../../components/account/SyncBadge';
import { describeCollection } from '../../components/collection/wording';
import { Column, Row } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { RoundButton } from '../../components/kit/RoundButton';
import { colors, space, surfaces } from '../../config/theme';
import { useCollection } from '../../hooks/useCollections';
import { useSession, useUnits } from '../../hooks/useSession';
import type { Listed } from '../../stores/libraryStore';

interface CollectionRowProps {
  collection: Listed<'collection'>;
  /** Absent while it cannot fold, as in the results of a search. */
  folded?: boolean;
  /** Given while the rider is selecting. */
  choice?: { checked: boolean; onPress: () => void };
}

export function CollectionRow({ collection, folded, choice }: CollectionRowProps): ReactElement {
  const { id, name, days } = collection;
  const navigation = useNavigation();
  const { foldCollection } = useSession().collections;
  const { members } = useCollection(id);
  return (
    <Row gap="sm" style={styles.card}>
      <Column grow>
        <ListRow
          bare
          icon={days ? 'calendar' : 'albums'}
          title={name}
          detail={describeCollection(collection, members, useUnits())}
          trailing={choice ? undefined : false}
          onPress={() => navigation.navigate('Collection', { collectionId: id })}
          {...choice}
        >
          <SyncBadge id={id} />
        </ListRow>
      </Column>
      {folded !== undefined && (
        <RoundButton
          small
          icon={folded ? 'chevron-down' : 'chevron-up'}
          label={`${folded ? 'Unfold' : 'Fold'} ${name}`}
          onPress={() => foldCollection(id, !folded)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, padding: space.md, borderColor: colors.edge },
});
