import { isBetweenDays } from '../rally/days';
import { planNotices, statusNotices } from '../rally/notices';
import type {
  Announcement,
  Group,
  Membership,
  RideEvent,
  Role,
  Scope,
  Visitor,
} from '../schemas/scope';

/** A rider's groups and events, by id. */
export type Scopes = Readonly<Record<string, Scope>>;

/** Positions, quick messages and SOS pass in any group, and in an event while it is live. */
export const isActive = (scope: Scope): boolean => scope.type === 'group' || scope.state === 'live';

/** An SOS also reaches an event between its days, when somebody may still be out. */
export const hearsSos = (scope: Scope): boolean =>
  isActive(scope) || (scope.type === 'event' && isBetweenDays(scope));

/** Whether a day of an event has begun since the phone last knew of it. */
export const hasGoneLive = (before: Scope | undefined, after: Scope): boolean =>
  before?.type === 'event' &&
  after.type === 'event' &&
  isActive(after) &&
  (!isActive(before) || before.dayIndex !== after.dayIndex);

export const memberOf = (scope: Scope | undefined, userId: string): Membership | undefined =>
  scope?.members.find((member) => member.userId === userId);

export const isCrew = (role: Role | undefined): boolean =>
  role === 'organizer' || role === 'sweeper';

/** Whether this is a live event that the rider organizes or sweeps. */
export const isOnDuty = (scope: Scope | undefined, riderId: string): boolean =>
  !!scope && isActive(scope) && isCrew(memberOf(scope, riderId)?.role);

export function withoutScope(scopes: Scopes, scopeId: string): Scopes {
  return Object.fromEntries(Object.entries(scopes).filter(([id]) => id !== scopeId));
}

/** Adds or replaces a member, or with null removes them. */
export function withMember(
  scopes: Scopes,
  { scopeId, userId, member }: { scopeId: string; userId: string; member: Membership | null },
): Scopes {
  const scope = scopes[scopeId];
  if (!scope) return scopes;
  const members = memberOf(scope, userId)
    ? scope.members.flatMap((known) => (known.userId === userId ? (member ?? []) : known))
    : scope.members.concat(member ?? []);
  const count = scope.type === 'event' && { riderCount: members.length };
  return { ...scopes, [scopeId]: { ...scope, members, ...count } };
}

export function withAnnouncement(scopes: Scopes, made: Announcement): Scopes {
  const event = scopes[made.scopeId];
  if (event?.type !== 'event' || event.announcements.some(({ id }) => id === made.id))
    return scopes;
  const announcements = [...event.announcements, made].sort((a, b) => a.serial - b.serial);
  return { ...scopes, [event.id]: { ...event, announcements } };
}

const ENDINGS = {
  finished: 'has ended',
  cancelled: 'was cancelled',
  'organizer-left': 'has ended, as its organizer left Dustline',
};

function eventNotices(before: RideEvent, after: RideEvent, riderId: string): string[] {
  const { name } = after;
  if (after.organizerId === riderId || before.state === 'ended') return [];
  const [was, is] = [memberOf(before, riderId), memberOf(after, riderId)];
  const sharing = was?.sharing && !is?.sharing ? ' Sharing with it has stopped.' : '';
  if (after.state === 'ended')
    return [`${name} ${ENDINGS[after.endReason ?? 'finished']}.${sharing}`];
  return [
    after.dayIndex > before.dayIndex && `Day ${after.dayIndex} of ${name} has ended.${sharing}`,
    ...planNotices(before, after),
    ...statusNotices(after, was, is),
    was?.role !== is?.role &&
      `You are ${is?.role === 'sweeper' ? 'now' : 'no longer'} a sweeper of ${name}.`,
  ].filter((notice) => notice !== false);
}

/** Whoever joins a live event sees every position, so its crew hear of each, even of one who has gone. */
function joinNotices(before: RideEvent, after: RideEvent, riderId: string): string[] {
  if (![before, after].some((event) => isOnDuty(event, riderId))) return [];
  const knownIds = new Set(before.members.map(({ userId }) => userId));
  const knownVisits = new Set(before.visitors?.map(({ joinedAt }) => joinedAt));
  const notice = (riders: Visitor[], ending: string): string[] => {
    const names = listNames(riders.map(({ displayName }) => displayName || 'Someone'));
    return names ? [`${names} joined ${after.name}${ending}`] : [];
  };
  return [
    ...notice(
      after.members.filter(({ userId }) => !knownIds.has(userId)),
      '.',
    ),
    ...notice(
      after.visitors?.filter(({ joinedAt }) => !knownVisits.has(joinedAt)) ?? [],
      ' and left again.',
    ),
  ];
}

const routeNotices = (before: Group, after: Group, riderId: string): string[] =>
  after.routes
    .filter(
      ({ id, ownerId }) => ownerId !== riderId && !before.routes.some((known) => known.id === id),
    )
    .map(({ name, ownerId, firstId }) => {
      const isUpdate = before.routes.some((known) => (known.firstId ?? known.id) === firstId);
      const sharer = memberOf(after, ownerId)?.displayName ?? 'A past member';
      return `${sharer} ${isUpdate ? 'changed' : 'shared'} the route “${name}” in ${after.name}.`;
    });

/** What a rider should be told of a change, however long they were away while it happened. */
export function scopeNotices(before: Scope, after: Scope | undefined, riderId: string): string[] {
  if (before.type === 'event' && after?.type === 'event') {
    return [...eventNotices(before, after, riderId), ...joinNotices(before, after, riderId)];
  }
  if (before.type === 'group' && after?.type === 'group')
    return routeNotices(before, after, riderId);
  const mattered = before.type === 'group' || ['scheduled', 'live'].includes(before.state);
  return !after && mattered ? [`You are no longer in ${before.name}.`] : [];
}

/** Such as "Dust Devils and Pyrenees Rally". */
export function listNames(names: readonly string[], most = 3): string {
  const parts =
    names.length > most
      ? [...names.slice(0, most - 1), `${names.length - most + 1} more`]
      : [...names];
  const last = parts.pop() ?? '';
  return parts.length > 0 ? `${parts.join(', ')} and ${last}` : last;
}
