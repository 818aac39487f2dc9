import type { ServerMessage } from '@dustline/core/api/socket';
import { closeLink, tendLink } from './link.service';
import { oncomingFeature, warnOfStranger } from './oncoming.service';
import { ownPositionFeature, reportAgain } from './ownPosition.service';
import { acceptPositions, positionsFeature } from './positions.service';
import {
  acceptQuickMessage,
  dropRefusedMessage,
  quickMessageFeature,
} from './quickMessage.service';
import { sendSwitches, sharingFeature } from './sharing.service';
import { acceptAlert, acceptOpenAlerts } from './sosDelivery.service';
import { tick, type Feature } from '../pulse.service';
import { refreshScopes, rememberMember, rememberScope } from '../riders/riders.service';

function dispatch(message: ServerMessage): void {
  switch (message.type) {
    case 'ready':
      sendSwitches();
      reportAgain();
      return void refreshScopes();
    case 'position':
      return acceptPositions(message);
    case 'sos':
    case 'sos:ack':
      return acceptAlert(message.alert);
    case 'sos:open':
      return acceptOpenAlerts(message.alerts);
    case 'event:state':
      return rememberScope(message.event);
    case 'group:update':
      return rememberScope(message.group);
    case 'member:update':
      return rememberMember(message);
    case 'quick':
      return acceptQuickMessage(message.message);
    case 'oncoming':
      return warnOfStranger();
    case 'refused':
      return dropRefusedMessage(message);
  }
}

function receive(message: ServerMessage): void {
  dispatch(message);
  // With the screen off and no fix, a message is all that wakes the app.
  void tick();
}

/** Sharing comes first, so that a switch that has run out is off before a position is sent. */
const PARTS: readonly Feature[] = [
  sharingFeature,
  ownPositionFeature,
  positionsFeature,
  oncomingFeature,
  quickMessageFeature,
  { tick: (now) => tendLink(now, receive), close: closeLink },
];

async function eachPart(step: (part: Feature) => Promise<void> | void): Promise<void> {
  await Promise.all(PARTS.map(async (part) => step(part)));
}

export const liveFeature: Feature = {
  open: () => eachPart((part) => part.open?.()),
  close: () => eachPart((part) => part.close?.()),
  tick: (now) => eachPart((part) => part.tick?.(now)),
};
