import type { LinePoint } from '@dustline/core/geo/point';
import type { Stack } from '../server/stack';
import { SimulatedRider, type Invitation, type Riding } from './simulatedRider';

const FIRST_NAMES = 'Marta Jonas Aiko Pau Noor Tomás Freya Luca Zofia Idris Carme'.split(' ');
const LAST_NAMES = 'Serra Berg Okafor Vidal Novak Ferrari Lindqvist'.split(' ');
const VEHICLES = ['Yamaha Ténéré 700', 'KTM 890 Adventure', 'Honda CRF300 Rally', 'BMW R 1250 GS'];

let ridersNamed = 0;

export interface ConvoyPlan extends Partial<Riding> {
  count: number;
  /** The first rider starts at `atM`, and each other this much further along the line. */
  gapM?: number;
  communityVisible?: boolean;
}

/** Signs up riders, has them join, and sets them riding. They end when the server closes. */
export function startConvoy(
  server: Pick<Stack, 'url' | 'signUp'>,
  invitation: Invitation,
  line: readonly LinePoint[],
  { count, gapM = 80, atM = 0, speedKmh = 50, communityVisible = false, ...riding }: ConvoyPlan,
): Promise<SimulatedRider[]> {
  return Promise.all(
    Array.from({ length: count }, async (_, place) => {
      const serial = ridersNamed++;
      const pick = (choices: string[]): string => choices[serial % choices.length];
      const account = await server.signUp(`${pick(FIRST_NAMES)} ${pick(LAST_NAMES)}`, {
        vehicle: pick(VEHICLES),
        communityVisible,
      });
      return SimulatedRider.join(server.url, account, invitation, line, {
        ...riding,
        speedKmh,
        atM: atM + place * gapM,
      });
    }),
  );
}
