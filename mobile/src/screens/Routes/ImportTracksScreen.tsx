import { useEffect, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { GPX_LIMITS } from '@dustline/core/gpx/limits';
import type { FileSurvey } from '@dustline/core/importing/survey';
import { formatCount } from '@dustline/core/text/count';
import { formatDistance } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Column, Row } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { pageContent, Screen } from '../../components/kit/Screen';
import { routeLook } from '../../components/route/LineThumbnail';
import { useSession, useUnits } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';

function explain({ name, pointCount, landmarks }: FileSurvey): string {
  const excess =
    pointCount > GPX_LIMITS.points
      ? `has ${formatCount(pointCount, 'point')}, and one import takes 50,000`
      : 'is larger than the 10 MB that one import takes';
  const waypoints =
    landmarks.length > 0 ? `, with its ${formatCount(landmarks.length, 'waypoint')}` : '';
  return `“${name}” ${excess}. Dustline can split it, and import the tracks that you tick in parts${waypoints}.`;
}

/** Offers to split a large file. Leaving it any other way than by Import cancels the import. */
export function ImportTracksScreen({ navigation }: ScreenProps<'ImportTracks'>): ReactElement {
  const { store, chooseTracks, cancelImport } = useSession().imports;
  const units = useUnits();
  const [offer] = useState(store.getState().offer);
  const tracks = offer?.tracks ?? [];
  const [ticked, setTicked] = useState(() => [...tracks.keys()]);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (store.getState().offer === offer) cancelImport();
      }),
    [navigation, store, offer, cancelImport],
  );

  const hasAll = ticked.length === tracks.length;
  const tickedM = ticked.reduce((sum, index) => sum + tracks[index].distanceM, 0);
  const toggle = (index: number): void =>
    setTicked((now) => (now.includes(index) ? now.filter((i) => i !== index) : [...now, index]));
  const confirm = (): void => {
    if (store.getState().offer !== offer) return;
    chooseTracks(ticked);
    navigation.goBack();
  };

  return (
    <Screen
      title="A large file"
      scrolls={false}
      footer={
        <Button
          label={
            ticked.length > 0 ? `Import ${formatCount(ticked.length, 'track')}` : 'Tick a track'
          }
          disabled={ticked.length === 0}
          onPress={confirm}
        />
      }
    >
      <FlatList
        data={tracks}
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          <Column>
            {offer && <Banner text={explain(offer)} />}
            <Row>
              <Column grow gap="hair">
                <AppText variant="section">
                  {ticked.length} of {formatCount(tracks.length, 'track')}
                </AppText>
                <AppText variant="caption">{formatDistance(tickedM, units)}</AppText>
              </Column>
              <Button
                tone="secondary"
                label={hasAll ? 'Tick none' : 'Tick all'}
                onPress={() => setTicked(hasAll ? [] : [...tracks.keys()])}
              />
            </Row>
          </Column>
        }
        renderItem={({ item, index }) => (
          <ListRow
            {...routeLook(item, units)}
            detail={`${formatDistance(item.distanceM, units)} · ${formatCount(item.pointCount, 'point')}`}
            checked={ticked.includes(index)}
            onPress={() => toggle(index)}
          />
        )}
      />
    </Screen>
  );
}
