import { z } from 'zod';
import { joinCodeSchema, type Scope } from '../schemas/scope';

export interface Invitation {
  type: Scope['type'];
  code: string;
}

/** What follows `dustline://` in a join link. */
export const invitationPath = ({ type, code }: Invitation): string => `join/${type}/${code}`;

/** Finds a join link, alone or inside a message. */
export function invitationIn(text: string): Invitation | undefined {
  const [, type, code] = /\/join\/(group|event)\/([a-z0-9]{6})\b/.exec(text.toLowerCase()) ?? [];
  return code ? { type: type as Scope['type'], code: code.toUpperCase() } : undefined;
}

/** Riders paste the whole invitation as often as they type its code. */
export const pastedCodeSchema = z
  .string()
  .overwrite((text) => invitationIn(text)?.code ?? text)
  .pipe(joinCodeSchema);
