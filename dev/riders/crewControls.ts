import { Router } from 'express';
import { accountApi } from '@dustline/core/api/account';
import type { LinePoint } from '@dustline/core/geo/point';
import type { Stack } from '../server/stack';
import { startConvoy, type ConvoyPlan } from './convoy';
import type { Invitation, SimulatedRider } from './simulatedRider';

/** The ride of whoever is using the app, which the simulated riders join. */
export interface Ride {
  invitation: Invitation;
  line: LinePoint[];
  atM: number;
}

export type CrewOrder =
  'join' | 'oncoming' | 'lag' | 'stray' | 'silent' | 'puncture' | 'sos' | 'acknowledge' | 'leave';

/** Takes the panel's orders for the simulated riders. Each answers with a line to show. */
export function crewControls(stack: Stack): Router {
  const crew: SimulatedRider[] = [];
  let untroubled: SimulatedRider[] = [];

  async function add({ invitation, line }: Ride, plan: ConvoyPlan): Promise<string> {
    const riders = await startConvoy(stack, invitation, line, { ...plan, communityVisible: true });
    crew.push(...riders);
    untroubled.push(...riders);
    return `Simulated riders: ${crew.length}.`;
  }

  async function befall(what: string, act: (rider: SimulatedRider) => unknown): Promise<string> {
    const rider = untroubled.shift();
    if (!rider) return 'Add more riders first.';
    await act(rider);
    return `${rider.account.user.displayName} ${what}.`;
  }

  const orders: Record<CrewOrder, (ride: Ride) => Promise<string>> = {
    join: (ride) => add(ride, { count: 8, atM: ride.atM + 50 }),
    oncoming: (ride) => add(ride, { count: 1, atM: ride.atM + 1000, backwards: true }),
    lag: () => befall('is lagging', (rider) => rider.ride({ speedKmh: 8 })),
    stray: () => befall('is off the route', (rider) => rider.ride({ asideM: 400 })),
    silent: () => befall('has gone silent', (rider) => rider.goSilent()),
    puncture: () =>
      befall('has a puncture', (rider) => {
        rider.ride({ speedKmh: 0 });
        rider.say('puncture');
      }),
    sos: () => befall('has raised an SOS', (rider) => rider.raiseSos('crash')),
    acknowledge: () => befall('has acknowledged', (rider) => rider.acknowledgeAlerts()),
    async leave() {
      untroubled = [];
      for (const { account } of crew.splice(0)) await account.call(accountApi.remove);
      return 'The simulated riders have left.';
    },
  };

  return Router().post('/:order', async ({ params, body }, response) => {
    const order = orders[params.order as CrewOrder];
    response.json(await order(body).catch((error: Error) => error.message));
  });
}
