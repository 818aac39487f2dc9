import { spotsOf } from '@dustline/core/navigation/blocks';
import * as bypasses from '@dustline/core/navigation/bypasses';
import type { Journey } from '@dustline/core/navigation/journey';
import { spokenDistance } from '@dustline/core/navigation/phrases';
import { formatDistance } from '@dustline/core/text/units';
import type { Basics } from '../basics';
import type { QuickMessages } from '../groups/quickMessages.service';
import type { Announcer } from './announcer.service';
import type { DetourRouting } from './detourRouting.service';
import type { Detours } from './detours.service';
import type { Steering } from './steering.service';

/** An offer that has no answer is made again this far before its last turn-off. */
const REMINDER_M = 800;

interface GroupBlockNeeds extends Basics {
  quickMessages: QuickMessages;
  steering: Steering;
  announcer: Announcer;
  detours: Detours;
  detourRouting: DetourRouting;
}

/** Passes word of blocks between mates, and offers a way round any that the rider is heading for. */
export function createGroupBlocks(needs: GroupBlockNeeds) {
  const { runtime, rider, quickMessages, steering, announcer, detours, detourRouting } = needs;
  const current = (): Journey | undefined => steering.store.getState().journey;
  let announced: { id: string; remindWithinM?: number } | undefined;

  function keep(journey: Journey): Promise<void> {
    steering.steer(journey);
    return steering.settle();
  }

  const take = (journey: Journey): Promise<void> =>
    journey.detour === current()?.detour ? keep(journey) : detours.redirect(journey);

  function announceIn(title: string, inM: number, detail: string): void {
    const { units } = rider();
    announcer.announceChange({
      title: `${title} in ${formatDistance(inM, units)}`,
      detail,
      speech: `${title} in ${spokenDistance(inM, units)}. ${detail}`,
    });
  }

  async function announceOffer(journey: Journey): Promise<void> {
    const offer = bypasses.blockOnOffer(journey);
    if (!offer) return void (announced = undefined);
    const { block, atM, inM } = offer;
    if (announced?.id === block.id) {
      if (inM > (announced.remindWithinM ?? 0)) return;
      announced.remindWithinM = undefined;
      return announceIn('Blocked', inM, 'The last way round is just ahead');
    }
    const latest: typeof announced = (announced = { id: block.id });
    announceIn(
      'Blocked',
      inM,
      block.toldBy ? `Reported by ${block.toldBy}` : 'You marked it earlier',
    );
    const turnOffM = await bypasses
      .lastTurnOffM(journey, offer, detourRouting.wayTo)
      .catch(() => 0);
    const withinM = atM - turnOffM + REMINDER_M;
    if (withinM < inM) latest.remindWithinM = withinM;
  }

  runtime.add({
    async tick() {
      const before = current();
      if (!before) return void (announced = undefined);
      const informed = quickMessages.store
        .getState()
        .messages.reduce(
          (journey, { id, kind, position, senderId, senderName }) =>
            kind === 'track-blocked' && position && senderId !== rider().id
              ? bypasses.hearOfBlock(journey, id, position, senderName)
              : journey,
          before,
        );
      const journey = bypasses.takeDueWayRound(informed);
      await Promise.all([journey !== before && take(journey), announceOffer(journey)]);
    },
  });

  return {
    /** Tells a group or an event of the block that the rider has just marked. */
    async tellOfBlock(scopeId: string): Promise<void> {
      const journey = current();
      const block = journey && bypasses.untoldBlock(journey);
      if (!block) return;
      quickMessages.sendQuickMessage(scopeId, 'track-blocked', spotsOf(block)[0]);
      await keep(bypasses.withBlock(journey, { ...block, isTold: true }));
    },
    /** The route is followed as far as it can be, and the way round then begins by itself. */
    async acceptWayRound(): Promise<void> {
      const asked = current();
      const offer = asked && bypasses.blockOnOffer(asked);
      if (!offer) return;
      const turnOffM = await bypasses.lastTurnOffM(asked, offer, detourRouting.wayTo);
      const latest = current();
      const still = latest && bypasses.blockOnOffer(latest);
      if (!latest || still?.block.id !== offer.block.id) return;
      const journey = bypasses.acceptWayRound(latest, still, turnOffM);
      if (!journey.detour)
        announceIn('Way round', still.inM - (still.atM - turnOffM), 'Follow the route until then');
      await take(journey);
    },
    async declineWayRound(): Promise<void> {
      const journey = current();
      const offer = journey && bypasses.blockOnOffer(journey);
      if (offer) await keep(bypasses.declineWayRound(journey, offer));
    },
  };
}
