import { distanceM, type LatLon } from '../geo/point';
import { RECENT_MS, WITHIN_REACH_M } from '../live/company';
import { presenceOf } from '../live/presence';
import { listNames } from '../live/scopes';
import { MOVING_KMH } from '../live/trail';
import { formatActivity, formatAge, formatWayTo } from '../live/whereabouts';
import { spokenDistance } from '../navigation/phrases';
import type { Units } from '../schemas/user';
import { shorten } from '../text/shorten';
import { formatDistance, formatDuration } from '../text/units';
import { MINUTE_MS } from '../time';
import { ALONGSIDE_M, type Gap } from './gaps';
import type { Lapse, MateWatch } from './mateWatch';

interface Viewpoint {
  here: LatLon;
  units: Units;
}

/** Such as "2.1 km behind", or as the crow flies where the way is unknown. */
function formatGap(
  { aheadM, position }: Pick<Gap, 'aheadM' | 'position'>,
  { here, units }: Viewpoint,
): string {
  if (aheadM === undefined) return formatWayTo(here, position, units);
  if (Math.abs(aheadM) < ALONGSIDE_M) return 'with you';
  return `${formatDistance(Math.abs(aheadM), units)} ${aheadM > 0 ? 'ahead' : 'behind'}`;
}

/** Such as "Stopped for 12 min · 1.2 km behind". */
export const formatRiderState = (
  gap: Pick<Gap, 'aheadM' | 'position'>,
  here: LatLon | undefined,
  units: Units,
  now: number,
): string =>
  formatActivity(gap.position, units, now) + (here ? ` · ${formatGap(gap, { here, units })}` : '');

const wholeMinutes = (ms: number): string => formatDuration(Math.floor(ms / MINUTE_MS) * 60);

function troubleOf(
  { position: { ts, stillSince, speedKmh }, aheadM, offRoute }: Gap,
  now: number,
): string | undefined {
  if (presenceOf(ts, now) !== 'live') return `silent ${wholeMinutes(Math.abs(now - ts))}`;
  if (offRoute) return 'off route';
  if (speedKmh >= MOVING_KMH || Math.abs(aheadM ?? Infinity) < ALONGSIDE_M) return undefined;
  return ts - stillSince < MINUTE_MS ? 'stopped' : `stopped ${wholeMinutes(ts - stillSince)}`;
}

/** A longer name would push the distance off the line. */
const NAME_LETTERS = 10;

export interface GapWording {
  text: string;
  isWorrying: boolean;
}

/** The one line of the cockpit: the tail, unless a mate has gone astray. `gaps` are in riding order. */
export function gapLine(
  gaps: readonly Gap[],
  watch: MateWatch,
  view: Viewpoint & { linked: boolean; now: number },
): GapWording | undefined {
  const { here, linked, now } = view;
  const recent = gaps.filter(({ position }) => now - position.ts < RECENT_MS);
  const unplaced = recent
    .filter(
      ({ aheadM, position }) => aheadM === undefined && distanceM(here, position) <= WITHIN_REACH_M,
    )
    .sort((a, b) => distanceM(here, b.position) - distanceM(here, a.position));
  const gap =
    unplaced.find(({ member }) => watch[member.userId]?.told) ??
    recent.filter(({ aheadM }) => aheadM !== undefined).at(-1) ??
    unplaced.at(0);
  if (!gap) return undefined;

  const { aheadM, member, position } = gap;
  const who =
    aheadM === undefined
      ? shorten(member.displayName.split(' ')[0], NAME_LETTERS)
      : aheadM < ALONGSIDE_M
        ? 'Tail'
        : 'Next rider';
  if (!linked)
    return { text: `No signal. ${who} heard ${formatAge(now - position.ts)}`, isWorrying: false };
  const trouble = troubleOf(gap, now);
  return {
    text: `${who} ${formatGap(gap, view)}${trouble ? `, ${trouble}` : ''}`,
    isWorrying: !!trouble,
  };
}

const LAPSE_WORDS: Record<Lapse, string> = {
  dropped: 'dropped back',
  stopped: 'stopped',
  silent: 'gone silent',
};

/** Of several mates, it says where the first is. */
export function lapseWording(
  { lapse, gaps }: { lapse: Lapse; gaps: Gap[] },
  view: Viewpoint,
): { title: string; detail: string; speech: string } {
  const [{ position, offRoute, aheadM: measuredM }] = gaps;
  const aheadM = offRoute ? undefined : measuredM;
  const what =
    lapse === 'dropped' && aheadM === undefined ? 'gone another way' : LAPSE_WORDS[lapse];
  const names = listNames(gaps.map(({ member }) => member.displayName));
  const title = `${names} ${gaps.length > 1 ? 'have' : 'has'} ${what}`;
  const lead = lapse === 'silent' ? 'Last heard ' : '';
  const far = spokenDistance(Math.abs(aheadM ?? distanceM(view.here, position)), view.units);
  const side = aheadM === undefined ? 'away' : aheadM > 0 ? 'ahead' : 'behind';
  return {
    title,
    detail: lead + formatGap({ position, aheadM }, view),
    speech: `${title}. ${lead}${far} ${side}.`,
  };
}
