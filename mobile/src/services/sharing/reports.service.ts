import { isReportDue, type SentReport } from '@dustline/core/live/presence';
import { memberOf } from '@dustline/core/live/scopes';
import { hasStoodTooLong } from '@dustline/core/live/standstill';
import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import type { LiveNeeds } from '../groups/scopes.service';
import type { Sharing } from './sharing.service';

/** Sends the rider's position to those whom they share it with. */
export function runReports(needs: LiveNeeds & { sharing: Sharing }): void {
  const { phone, runtime, rider, link, position, sharing } = needs;
  let last: (SentReport & { audience: string }) | undefined;
  let batteryPct: number | undefined;

  function tick(now: number): void {
    const { id: riderId, communityVisible } = rider();
    const { standstill } = sharing.store.getState();
    const community = communityVisible && !(standstill && hasStoodTooLong(standstill, now));
    // The server drops a position until it has heard of the switch, so that is when one is due.
    const scopeIds = sharing
      .sharedScopes()
      .flatMap((scope) => (memberOf(scope, riderId)?.sharing ? scope.id : []));
    const audience = `${scopeIds} ${community}`;
    if (audience !== last?.audience) last = undefined;
    const sighting = position.ownSighting();
    if (!sighting || (scopeIds.length === 0 && !community) || !isReportDue(sighting, last, now))
      return;

    const { lat, lon, headingDeg, speedKmh, t } = sighting;
    const report = { lat, lon, headingDeg, speedKmh, batteryPct, scopeIds, community };
    const ages = { fixAgoS: (now - t) / SECOND_MS, sentAt: now - link.clockLeadMs() };
    if (link.send({ type: 'position', ...report, ...ages }))
      last = { sighting, sentAt: now, audience };
  }

  // The last report may have gone down with the old socket.
  link.on('ready', () => (last = undefined));
  // Android tells of the battery's level only when it turns low, so it is asked for.
  runtime.add({
    everyMs: MINUTE_MS,
    tick: async () => (batteryPct = await phone.battery.levelPct()),
  });
  runtime.add({ tick });
}
