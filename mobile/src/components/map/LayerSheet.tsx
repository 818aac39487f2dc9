import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { covers } from '@dustline/core/geo/coverage';
import { tileAt, type TileAddress } from '@dustline/core/map/mercator';
import { middleOf } from '@dustline/core/map/regionView';
import { mapLayerSchema, type MapLayer, type RegionInfo } from '@dustline/core/schemas/region';
import { colors, radius, sizes, space } from '../../config/theme';
import { useOnline } from '../../hooks/useApp';
import { useFeature, useSession } from '../../hooks/useSession';
import { type MapState } from '../../stores/mapStore';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { Icon, type IconName } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Touchable } from '../kit/Touchable';
import { OfflineMapRows } from '../offline/OfflineMapRows';
import { WayLegend } from './WayLegend';

const PREVIEW_ZOOM = 13;
const WHOLE_WORLD = { z: 0, x: 0, y: 0 };

export const LAYERS: Record<MapLayer, { name: string; icon: IconName }> = {
  street: { name: 'Street', icon: 'map' },
  topo: { name: 'Topo', icon: 'trail-sign' },
  satellite: { name: 'Satellite', icon: 'earth' },
};

/** Where the rider is looking, or the middle of the region if there is nothing to see there. */
function previewTile({ region, viewport }: MapState): TileAddress {
  if (!region) return WHOLE_WORLD;
  const isOverRegion = viewport && covers(region.coverage, viewport.centre);
  const place = isOverRegion ? viewport.centre : middleOf(region);
  return tileAt(place, PREVIEW_ZOOM);
}

function shortcomingOf(layer: MapLayer, region: RegionInfo | undefined): string | undefined {
  if (layer === 'topo' && region?.hasElevation === false) return 'No elevation in this region';
  if (layer === 'satellite' && region?.hasImagery === false) return 'No imagery in this region';
  return undefined;
}

function LayerChoice({ layer, onPress }: { layer: MapLayer; onPress: () => void }): ReactElement {
  const session = useSession();
  const chosen = useFeature('map', (state) => state.layer === layer);
  const shortcoming = useFeature('map', (state) => shortcomingOf(layer, state.region));
  const version = useFeature('map', (state) => state.region?.version);
  const [{ z, x, y }] = useState(() => previewTile(session.map.store.getState()));
  const { name, icon } = LAYERS[layer];
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={shortcoming ? `${name}. ${shortcoming}` : name}
      onPress={onPress}
      style={styles.choice}
    >
      <View aria-hidden style={[styles.frame, chosen && styles.chosenFrame]}>
        <View style={styles.preview}>
          {/* Shows until the tile covers it, and for good with no signal. */}
          <Icon name={icon} size={sizes.largeIcon} color="quiet" />
          <Image
            source={{ uri: session.tileFiles.tileUrl(`${layer}/${z}/${x}/${y}`, version) }}
            style={styles.tile}
          />
          {chosen && (
            <View style={styles.tick}>
              <Icon name="checkmark" size={sizes.smallIcon} color="ink" />
            </View>
          )}
        </View>
      </View>
      <AppText variant="row" color={chosen ? 'highlight' : 'text'} centred tight>
        {name}
      </AppText>
      {shortcoming && (
        <AppText variant="caption" color="warning" centred>
          {shortcoming}
        </AppText>
      )}
    </Touchable>
  );
}

export function LayerSheet({
  onClose,
  children,
}: {
  onClose: () => void;
  children?: ReactNode;
}): ReactElement {
  const { chooseLayer } = useSession().map;
  const credits = useFeature('map', (state) => state.region?.credits);
  const online = useOnline();
  const navigation = useNavigation();
  const isRiding = useRoute().name === 'Navigation';
  const choose = (layer: MapLayer): void => {
    void chooseLayer(layer);
    onClose();
  };
  return (
    <Sheet title="Map layers" onClose={onClose}>
      <Row role="radiogroup" aria-label="Layer" gap="sm" style={styles.choices}>
        {mapLayerSchema.options.map((layer) => (
          <LayerChoice key={layer} layer={layer} onPress={() => choose(layer)} />
        ))}
      </Row>
      {!online && (
        <Banner
          icon="cloud-offline"
          text="Offline, a layer shows only what this phone has stored."
        />
      )}
      {children}
      <OfflineMapRows onNewArea={isRiding ? undefined : () => navigation.navigate('Area')} />
      <WayLegend />
      <AppText variant="credit" color="quiet">
        {[...Object.values(credits ?? {}), 'World outline from Natural Earth'].join(' · ')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { alignItems: 'flex-start' },
  choice: { flex: 1, gap: space.xs },
  frame: {
    padding: space.hair,
    borderWidth: space.hair,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  chosenFrame: { borderColor: colors.highlight },
  preview: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  // Cropped, not shrunk, so that it looks as the map will.
  tile: { position: 'absolute', width: '200%', height: '200%' },
  tick: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.highlight,
  },
});
