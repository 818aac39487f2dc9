import FlatQueue from 'flatqueue';
import { RADIANS } from '../../geo/point';
import { FINISH, START, SUM, SUM_COUNT, type LoopNetwork } from './network';
import {
  lengthError,
  scorerFor,
  tallier,
  TOLERANCE,
  type Scorer,
  type Tally,
  type Wanted,
} from './score';
import { RideTree } from './tree';

/** No loop is looked for beyond this many times the length asked for. */
export const LONGEST_SHARE = 1.35;
/** Of the rides between two links, so many of the most promising are added up exactly. */
const RIDES_TALLIED = 40;
/** The outward tree need not reach the far end, since the other comes to meet it. */
const OUTWARD_SHARE = 0.7;
/** A loop with a spur is never offered, but may be a step to one that has none. */
const SPUR_PENALTY = 5;
const { cost: COST, lengthM: LENGTH, measure: MEASURE, repeatedM: REPEATED, sharedM: SHARED } = SUM;

export interface Candidate extends Tally {
  /** From START to FINISH. */
  links: number[];
  score: number;
}

/**
 * Improves loops by cutting a part out and riding between its ends afresh. One tree from each end
 * gives a ride by way of every turn in the network, so thousands of loops are scored at each step.
 */
export class LoopSearch {
  /** How many links the trees have taken in so far. */
  work = 0;
  private readonly tally: (links: number[]) => Tally;
  readonly scoreOf: Scorer;
  private readonly out: RideTree;
  private readonly back: RideTree;
  private readonly tastes: Float64Array;
  private readonly weights: Float64Array;
  private readonly isRidden: Uint8Array;
  private readonly rides = new FlatQueue<number>();
  private repeatCostPerM = 0;

  constructor(
    private readonly network: LoopNetwork,
    private readonly wanted: Wanted,
    private readonly random: () => number,
  ) {
    const { linkRoad, linkSums, onward, backward } = network;
    this.tally = tallier(network);
    this.scoreOf = scorerFor(wanted);
    this.out = new RideTree(onward, linkSums);
    this.back = new RideTree(backward, linkSums);
    this.tastes = new Float64Array(linkRoad.length);
    this.weights = new Float64Array(linkRoad.length);
    this.isRidden = new Uint8Array(linkRoad.length);
  }

  candidateOf(links: number[]): Candidate {
    const { sums, spur } = this.tally(links);
    return { links, sums, spur, score: this.scoreOf(sums) + (spur ? SPUR_PENALTY : 0) };
  }

  /** From now on, the roads of this loop count as shared. */
  keepAwayFrom(links: number[]): void {
    const { linkRoad, linkSums, linkTwin } = this.network;
    const roads = new Set(links.map((link) => linkRoad[link]));
    linkRoad.forEach((road, link) => {
      const row = link * SUM_COUNT;
      if (roads.has(road) || roads.has(linkTwin[link]))
        linkSums[row + SHARED] = linkSums[row + LENGTH];
    });
  }

  /** A first loop, by way of a road that is drawn at random. */
  sketch(): Candidate | undefined {
    this.varyTastes();
    this.weigh([]);
    this.out.grow(START, this.weights, this.wanted.measure / 2);
    const head = [START, ...this.out.trailFrom(this.drawFarLink()).reverse()];
    const loop = this.bestBetween(head, [FINISH]) ?? this.bestBetween([START], [FINISH]);
    return loop && this.withoutSpurs(loop);
  }

  /** Cuts off each spur whose mouth can lawfully be ridden past. */
  private withoutSpurs(loop: Candidate): Candidate {
    const { links, spur } = loop;
    if (!spur) return loop;
    const { first, link: linked } = this.network.onward;
    const before = links[spur.first - 1];
    return linked.subarray(first[before], first[before + 1]).includes(links[spur.end])
      ? this.withoutSpurs(
          this.candidateOf([...links.slice(0, spur.first), ...links.slice(spur.end)]),
        )
      : loop;
  }

  /** A better loop that differs in one part, if a part drawn at random has one. */
  improve(loop: Candidate): Candidate | undefined {
    const { links, sums } = loop;
    const { network, random } = this;
    const middleM = random() * sums[LENGTH];
    const halfM = (0.03 + 0.32 * random()) * sums[LENGTH];
    const [head, tail]: number[][] = [[START], []];
    let atM = 0;
    for (const link of links.slice(1, -1)) {
      if (atM >= middleM + halfM) tail.push(link);
      atM += network.linkSums[link * SUM_COUNT + LENGTH];
      if (atM <= middleM - halfM) head.push(link);
    }
    this.varyTastes();
    return this.bestBetween(head, [...tail, FINISH], loop);
  }

  /** The cheapest rides alone would be few, so each step has its own idea of what is cheap. */
  private varyTastes(): void {
    const { network, random, tastes } = this;
    const { linkSums } = network;
    const costPerM = 0.15 * random() ** 3;
    const sharedCostPerM = 0.1 * random();
    this.repeatCostPerM = 0.1 * 40 ** random();
    for (let link = 0, row = 0, width = SUM_COUNT; link < tastes.length; link++, row += width) {
      tastes[link] =
        linkSums[row + COST] +
        costPerM * linkSums[row + LENGTH] +
        sharedCostPerM * linkSums[row + SHARED];
    }
  }

  /** Makes the roads of the links that are kept dear to ride again. */
  private weigh(kept: number[]): void {
    const { isRidden, repeatCostPerM, tastes, weights } = this;
    const { linkRoad, linkSums, linkTwin } = this.network;
    isRidden.fill(0);
    for (const link of kept) isRidden[linkRoad[link]] = 1;
    for (let link = 0, row = 0, width = SUM_COUNT; link < tastes.length; link++, row += width) {
      const isRepeat = isRidden[linkRoad[link]] | isRidden[linkTwin[link]];
      const repeatedM = (linkSums[row + REPEATED] = isRepeat * linkSums[row + LENGTH]);
      weights[link] = tastes[link] + repeatCostPerM * repeatedM;
    }
  }

  /** Favours long, enjoyable roads that are new, well away, and in the direction asked for. */
  private drawFarLink(): number {
    const { out, random, wanted } = this;
    const { linkSums } = this.network;
    const heading = (wanted.headingDeg ?? 360 * random()) * RADIANS;
    const [towardEast, towardNorth] = [Math.sin(heading), Math.cos(heading)];
    const [width, { eastM2, northM2 }] = [SUM_COUNT, SUM];
    let [drawn, total] = [START, 0];
    for (const link of out.reached) {
      const row = link * width;
      const east = linkSums[row + eastM2];
      const north = linkSums[row + northM2];
      const alignment =
        (east * towardEast + north * towardNorth) / Math.sqrt(east ** 2 + north ** 2);
      const away = Math.min(0.3, out.sums[row + MEASURE] / wanted.measure);
      const appeal = (away * (1.1 + alignment) * linkSums[row + LENGTH]) / linkSums[row + COST];
      const odds = appeal * appeal * (linkSums[row + LENGTH] - 0.9 * linkSums[row + SHARED]);
      if (odds > 0 && random() * (total += odds) < odds) drawn = link;
    }
    return drawn;
  }

  /** The best loop that begins with `head` and ends with `tail`, if it beats `rival`. */
  private bestBetween(head: number[], tail: number[], rival?: Candidate): Candidate | undefined {
    const { back, out, rides, scoreOf, wanted, weights } = this;
    const { first, link: linked } = this.network.onward;
    const [width, count] = [SUM_COUNT, weights.length];
    const keptLinks = head.concat(tail);
    const kept = this.tally(keptLinks).sums;
    const limit = rival?.score ?? Infinity;
    // A loop of the right length is only compared with others that are.
    const isRight = rival && !rival.spur && lengthError(rival.sums, wanted) <= TOLERANCE;
    const reach = (isRight ? 1 + TOLERANCE : LONGEST_SHARE) * wanted.measure - kept[MEASURE];
    const shortest = isRight ? reach - 2 * TOLERANCE * wanted.measure : 0;
    this.weigh(keptLinks);
    out.grow(head[head.length - 1], weights, OUTWARD_SHARE * reach);
    back.grow(tail[0], weights, reach, out);
    this.work += out.reached.length + back.reached.length;

    const sums = new Float64Array(width);
    rides.clear();
    for (const from of out.reached) {
      for (let turn = first[from]; turn < first[from + 1]; turn++) {
        const to = linked[turn];
        // A turn within the outward tree gives the same ride as the turn after it.
        if (
          !back.isReached[to] ||
          (out.isReached[to] && out.parents[to] === from && to !== tail[0])
        )
          continue;
        const measure = out.sums[from * width + MEASURE] + back.sums[to * width + MEASURE];
        if (measure < shortest || measure > reach) continue;
        for (let i = 0; i < width; i++)
          sums[i] = kept[i] + out.sums[from * width + i] + back.sums[to * width + i];
        const score = scoreOf(sums);
        if (score < limit) rides.push(from * count + to, score);
      }
    }

    // The trees do not know where they overlap each other, so those scores are the least possible.
    let best: Candidate | undefined;
    for (let tried = 0, least = limit; tried < RIDES_TALLIED; tried++) {
      if ((rides.peekValue() ?? Infinity) >= least) break;
      const ride = rides.pop() as number;
      const outward = out.trailFrom(Math.floor(ride / count)).reverse();
      const loop = this.candidateOf(head.concat(outward, back.trailFrom(ride % count), tail));
      if (loop.score < least) [best, least] = [loop, loop.score];
    }
    return best;
  }
}
