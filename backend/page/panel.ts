import { presenceOf } from '@dustline/core/live/presence';
import type { WatchState } from '@dustline/core/schemas/watch';
import { mapLink } from '@dustline/core/geo/mapLink';
import { SOS_REASONS } from '@dustline/core/live/sosWording';
import { formatDistance } from '@dustline/core/text/units';
import { formatAge, formatHemispheres } from '@dustline/core/live/whereabouts';
import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import { element, write } from './element';

export type Tone = 'live' | 'silent' | 'sos';

const timeOfDay = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'short',
});

function statusOf({ status, lat }: WatchState, isLive: boolean): [label: string, note?: string] {
  if (status === 'over') {
    return [
      'Alert ended',
      'This page no longer shows where they are. Your latest mail from Dustline says how it ended.',
    ];
  }
  if (isLive) return ['Live'];
  if (lat !== null) {
    return [
      'No recent position',
      'This is the last that their phone sent. It may be out of signal, switched off or flat.',
    ];
  }
  return status === 'sharing'
    ? ['Waiting for a position', 'It will show here as soon as their phone sends one.']
    : [
        'Not sharing',
        'They are not sharing their position just now. It will show here when they do.',
      ];
}

/** Writes out a state that came `sinceMs` ago, and says how the rider is to look on the map. */
export function drawPanel(state: WatchState, sinceMs: number): Tone {
  const { lat, lon, fixAgoS, batteryPct, route, sos, backBy, units } = state;
  const name = state.name || 'A rider';
  const ago = (seconds: number): string => formatAge(seconds * SECOND_MS + sinceMs);
  const place = lat !== null && lon !== null && { lat, lon };
  const isLive = fixAgoS !== null && presenceOf(0, fixAgoS * SECOND_MS + sinceMs) === 'live';
  const [label, note] = statusOf(state, isLive);
  const dueTime = backBy && timeOfDay.format(Date.parse(backBy.dueAt) + MINUTE_MS / 2);

  const alarm = sos ? 'SOS: ' : backBy?.overdue ? 'Overdue: ' : '';
  document.title = `${alarm}${name} · Dustline`;
  write('name', name);
  write('vehicle', state.vehicle);
  write('status', label);
  element('status').classList.toggle('live', isLive);
  write('note', note);
  write('sos-title', sos && (sos.reason ? `SOS: ${SOS_REASONS[sos.reason]}` : 'SOS'));
  write(
    'sos-detail',
    sos &&
      `Raised ${ago(sos.heldAgoS)}. ${sos.acknowledged ? 'Another rider has' : 'No other rider has'} answered it.`,
  );
  write('overdue-detail', backBy?.overdue && `Due back ${dueTime}, and has not checked in.`);
  element('figures').hidden = !place;
  write('age', fixAgoS !== null && ago(fixAgoS));
  write('battery', batteryPct !== null && `${batteryPct}%`);
  write('coordinates', place && formatHemispheres(place).join(', '));
  write('back-by', !backBy?.overdue && dueTime);
  write('route', route && `${route.name} · ${formatDistance(route.distanceM, units)}`);
  element('elsewhere').hidden = !place;
  element('elsewhere').setAttribute('href', place ? mapLink(place) : '');
  return sos ? 'sos' : isLive ? 'live' : 'silent';
}
