import type { Scope } from '../schemas/scope';

export const OWN_GROUP_NAME = 'My followers';

/** A group of one, through which a lone rider shares with those who watch from home. */
export const isOwnGroup = ({ type, name, members }: Scope): boolean =>
  type === 'group' && name === OWN_GROUP_NAME && members.length === 1;
