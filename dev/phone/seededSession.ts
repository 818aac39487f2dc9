import type { User } from '@dustline/core/schemas/user';

const stored = (value: unknown): string => JSON.stringify({ format: 1, value });

/** The small values that sign-in leaves on a phone. With a token beside them, the app starts signed in. */
export const sessionValues = (rider: User): [key: string, value: string][] => [
  ['signed-in-rider', stored(rider.id)],
  [`riders/${rider.id}/profile`, stored({ rider, unsyncedProfile: {} })],
];
