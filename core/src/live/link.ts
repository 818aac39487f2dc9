import { HEARTBEAT_MS } from '../api/socket';
import { SECOND_MS } from '../time';

const FIRST_WAIT_MS = SECOND_MS;
const LONGEST_WAIT_MS = 10 * SECOND_MS;
const CLOCK_READINGS = 4;

/** A socket that hears nothing for this long is dead, whether or not the phone says so. */
export const LINK_SILENCE_MS = { connecting: HEARTBEAT_MS, open: 2.5 * HEARTBEAT_MS };

/** `chance` is from 0 to 1. It spreads out the phones that a server's restart dropped together. */
export const reconnectWaitMs = (failures: number, chance: number): number =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (1 - chance / 2);

/** By how much the phone's clock seemed to lead the server's, as each recent heartbeat came. */
export type ClockReadings = readonly number[];

export const readClock = (readings: ClockReadings, serverNow: number, now: number): ClockReadings =>
  [...readings, now - serverNow].slice(-CLOCK_READINGS);

/** Delay on the way only ever adds to a reading, so the least is the truest. */
export const clockLeadMs = (readings: ClockReadings): number =>
  readings.length > 0 ? Math.min(...readings) : 0;
