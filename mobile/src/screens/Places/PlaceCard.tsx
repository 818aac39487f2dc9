import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { SavedPlace } from '@dustline/core/schemas/savedPlace';
import { formatCoordinates, geoLink } from '@dustline/core/text/coordinates';
import { AppText } from '../../components/kit/AppText';
import { Button } from '../../components/kit/Button';
import { Icon, type IconName } from '../../components/kit/Icon';
import { Panel, Row } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { RoundButton } from '../../components/kit/RoundButton';
import { Touchable } from '../../components/kit/Touchable';
import { describePlace, PLACE_KINDS, titleOf } from '../../components/places/placeKinds';
import { askToSavePlace } from '../../components/places/SavePlaceDialog';
import { useAddToRoute } from '../../components/places/useAddToRoute';
import { currentOrigin } from '../../components/places/usePlaceSheet';
import { sizes, space } from '../../config/theme';
import type { Action } from '../../hooks/useAction';
import { useSession, useUnits } from '../../hooks/useSession';
import type { FoundPlace } from '../../stores/placeStore';

interface PlaceCardProps {
  place: FoundPlace;
  saved?: SavedPlace;
  go: Action<[]>;
  /** The ways there. */
  children: ReactNode;
}

function CardAction({
  icon,
  ...button
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable {...button} style={styles.action}>
      <Icon name={icon} color="highlight" />
      <AppText variant="caption" centred>
        {button.label}
      </AppText>
    </Touchable>
  );
}

export function PlaceCard({ place, saved, go, children }: PlaceCardProps): ReactElement {
  const session = useSession();
  const { phone, notices } = session;
  const addToRoute = useAddToRoute();
  const title = titleOf(place);
  const { lat, lon, atM, note, hours, phone: number } = place;
  const facts = [note, hours && `Hours: ${hours}`, number && `Phone: ${number}`]
    .filter(Boolean)
    .join('\n');
  const call = (dialled: string): Promise<void> =>
    session.outsideHelp.dial(dialled.replace(/\(0\)|[^+\d]/g, '')).catch(notices.showFailure);
  const share = (): Promise<void> =>
    phone.exchange
      .shareText([...new Set([title, formatCoordinates(place), geoLink(place)])].join('\n'))
      .catch(notices.showFailure);
  return (
    <Panel role="region" aria-label={title} gap="sm" style={styles.card}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.facts}>
        <ListRow
          bare
          icon={PLACE_KINDS[place.kind].icon}
          title={title}
          detail={describePlace(place, currentOrigin(session), useUnits())}
          trailing={
            number ? (
              <RoundButton small icon="call" label={`Call ${title}`} onPress={() => call(number)} />
            ) : undefined
          }
        />
        {facts ? <AppText color="secondary">{facts}</AppText> : null}
        {children}
      </ScrollView>
      <Row gap="xs">
        <CardAction
          icon="add-circle-outline"
          label="Add to route"
          onPress={() => addToRoute({ lat, lon, atM, name: title })}
        />
        <CardAction
          icon={saved ? 'bookmark' : 'bookmark-outline'}
          label={saved ? 'Edit' : 'Save'}
          onPress={() => askToSavePlace(session, { place, saved })}
        />
        <CardAction icon="share-outline" label="Share" onPress={share} />
        <Button grow icon="navigate" label="Go" busy={go.busy} onPress={go.run} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: space.md },
  facts: { gap: space.sm },
  action: {
    flexShrink: 1,
    minWidth: sizes.control,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
