import { parse, v4, v5 } from 'uuid';
import { phone } from '../platform/phone';

// Hermes has no global crypto for uuid to draw on.
export const newId = (): string => v4({ random: phone().randomBytes(16) });

/** The id of a rider's own copy of something shared: the same each time, and on each phone. */
export const ownCopyId = (sharedId: string, riderId: string): string =>
  v5(parse(sharedId), riderId);
