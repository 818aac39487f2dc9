import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LatLon } from '@dustline/core/geo/point';
import type { HeldMessage } from '@dustline/core/live/quickMessages';
import type { SosCase, SosPlace } from '@dustline/core/live/sos';
import type { Membership } from '@dustline/core/schemas/scope';
import { sosTitle } from '@dustline/core/live/sosWording';
import { formatAge } from '@dustline/core/live/whereabouts';
import { colors, markerLayers, radius, sizes, space, typography } from '../../config/theme';
import type { Session } from '../../hooks/useSession';
import type { SceneMarker } from '../../platform/mapScene';
import { QUICK_LABELS } from '../../stores/quickMessageStore';
import { AppText } from '../kit/AppText';
import { Avatar } from '../kit/Avatar';
import { Icon } from '../kit/Icon';
import type { Cluster } from '../map/clusters';
import { discMarker } from '../map/discMarker';
import { QUICK_ICONS, ROLE_TAGS, type Tag } from './looks';

const SILENT_ICON = 'cloud-offline';
const TAG_HEIGHT = typography.tag.lineHeight + 2 * space.hair;
const TAG_WIDTH = 2 * sizes.control;

interface Pin extends Omit<SceneMarker, 'view' | 'look' | 'width' | 'height'> {
  disc?: ReactElement;
  size: number;
  tag?: Tag;
  tagAbove?: boolean;
}

function PinView({ disc, size, tag }: Pick<Pin, 'disc' | 'size' | 'tag'>): ReactElement {
  const ink = tag?.color === 'ink' || tag?.color === 'sos' ? 'text' : 'ink';
  return (
    <>
      <View style={[styles.centre, { height: size }]}>{disc}</View>
      {tag && (
        <View style={[styles.tag, { backgroundColor: colors[tag.color] }]}>
          {tag.icon && <Icon name={tag.icon} size={typography.tag.fontSize} color={ink} />}
          <AppText
            variant="tag"
            color={ink}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.tagText}
          >
            {tag.label}
          </AppText>
        </View>
      )}
    </>
  );
}

// A canvas redraws only new marker objects, so a place that has not changed keeps its marker.
const drawn = new WeakMap<LatLon, SceneMarker>();

/** A disc centred on its place, with a tag hanging under it. */
function pin({ disc, size, tag, tagAbove, ...fields }: Pin): SceneMarker {
  const look = [fields.label, fields.zIndex, size, tag?.label].join();
  const known = drawn.get(fields.at);
  if (known?.look === look) return known;
  const box = tag
    ? { width: TAG_WIDTH, height: size + 2 * TAG_HEIGHT }
    : { width: sizes.touch, height: sizes.touch };
  const view = (
    <View style={[styles.centre, box, tag && styles.tagged, tagAbove && styles.flipped]}>
      <PinView disc={disc} size={size} tag={tag} />
    </View>
  );
  const marker = { ...fields, ...box, look, view };
  drawn.set(fields.at, marker);
  return marker;
}

interface RiderLook {
  silent: boolean;
  /** In a crowd only the crew is tagged, so that it stands out. */
  crowded: boolean;
  sought: boolean;
  onPress?: () => void;
}

export function riderMarker(
  { userId, displayName, role }: Membership,
  at: LatLon,
  { silent, crowded, sought, onPress }: RiderLook,
): SceneMarker {
  const badge = ROLE_TAGS[role];
  const plain = crowded && !sought;
  const size = badge ? sizes.touch : plain ? sizes.icon + space.hair : sizes.largeIcon;
  const name: Tag = { label: displayName.split(' ')[0], color: 'ink' };
  const tag = badge ?? (plain ? undefined : name);
  const collar = { backgroundColor: colors[silent || !badge ? 'quiet' : badge.color] };
  const face =
    silent && !tag ? (
      discMarker(
        { id: userId, at, label: displayName },
        { icon: SILENT_ICON, ground: 'quiet', ink: 'ink', size },
      ).view
    ) : (
      <Avatar name={displayName} size={badge ? sizes.avatar : size} greyed={silent} />
    );
  return pin({
    id: `rider-${userId}`,
    at,
    label: [displayName, badge?.label, silent && 'silent'].filter(Boolean).join(', '),
    zIndex: badge || sought ? markerLayers.crew : markerLayers.rider,
    onPress,
    size,
    tag: tag && silent ? { ...tag, icon: SILENT_ICON, color: 'quiet' } : tag,
    disc: badge ? <View style={[styles.centre, styles.collar, collar]}>{face}</View> : face,
  });
}

export const riderClusterMarker = (
  { id, count, ...cluster }: Cluster,
  silent: boolean,
): SceneMarker =>
  discMarker(
    {
      ...cluster,
      id: `riders-${silent ? 'silent' : 'live'}-${id}`,
      label: `${count} ${silent ? 'silent riders' : 'riders'}`,
      zIndex: markerLayers.rider,
    },
    { text: String(count), ...(silent ? { ground: 'quiet', ink: 'ink' } : { ink: 'live' }) },
  );

/** Hangs under the arrow that the map draws for the rider. */
export const ownBadgeMarker = (at: LatLon, badge: Tag): SceneMarker =>
  pin({
    id: 'own-badge',
    at,
    label: `You, ${badge.label}`,
    zIndex: markerLayers.crew,
    size: sizes.avatar,
    tag: badge,
  });

export function sosMarker(session: Session, sos: SosCase, at: SosPlace): SceneMarker {
  const fields = { id: `sos-${sos.id}`, at, label: `${sosTitle(sos)}, on the map` };
  const size = sizes.control;
  return pin({
    ...fields,
    zIndex: markerLayers.sos,
    onPress: () => session.sos.showCase(sos.id),
    size,
    disc: discMarker(fields, { text: 'SOS', ground: 'sos', size }).view,
    tag: {
      label: sos.mine || !sos.alert ? 'You' : sos.alert.senderName.split(' ')[0],
      color: 'sos',
    },
  });
}

export function messageMarker(
  session: Session,
  { id, kind, senderName, tappedAt }: HeldMessage,
  at: LatLon,
): SceneMarker {
  const label = `${senderName}: ${QUICK_LABELS[kind]}`;
  return pin({
    id: `message-${id}`,
    at,
    label,
    zIndex: markerLayers.rider,
    onPress: () =>
      session.notices.showNotice(`${label}, ${formatAge(session.runtime.now() - tappedAt)}`),
    size: sizes.control,
    disc: <View style={styles.pole} />,
    tag: { label: QUICK_LABELS[kind], icon: QUICK_ICONS[kind], color: 'text' },
    // Its sender is likely to be standing on the spot, with their own tag below.
    tagAbove: true,
  });
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  tagged: { justifyContent: 'flex-end' },
  flipped: { flexDirection: 'column-reverse' },
  pole: {
    width: space.xs,
    height: sizes.control / 2,
    marginBottom: sizes.control / 2,
    backgroundColor: colors.ink,
  },
  collar: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.round,
    borderWidth: space.hair,
    borderColor: colors.ink,
  },
  tag: {
    height: TAG_HEIGHT,
    maxWidth: TAG_WIDTH,
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: colors.ink,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
  },
  tagText: { flexShrink: 1 },
});
