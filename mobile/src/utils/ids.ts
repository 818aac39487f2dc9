import { v4 } from 'uuid';
import { phone } from '../platform/phone';

// Hermes has no global crypto for uuid to draw on.
export const newId = (): string => v4({ random: phone().randomBytes(16) });
