import { watchUrl } from '@dustline/core/api/watch';
import type { User } from '@dustline/core/schemas/user';
import { formatMoment } from '@dustline/core/text/moment';
import { SOS_REASONS } from '@dustline/core/live/sosWording';
import { formatDistance } from '@dustline/core/text/units';
import { formatHemispheres } from '@dustline/core/live/whereabouts';
import { MINUTE_MS } from '@dustline/core/time';
import type { Mail } from '../config/mailer';
import type { Site } from '../config/site';
import type { Addressee, OwnSos } from '../models/contactAlert.model';
import type { Deadline } from '../models/deadline.model';
import type { Situation } from '../services/situation.service';

type Recipient = Pick<Addressee, 'email' | 'consentToken'>;
type Paragraph = string | false | null | undefined;

const NO_RESCUE =
  'Dustline does not contact emergency services. Try to reach them. If you cannot, call the emergency number and pass on what this mail says.';

/** A rider's own words, broken up where a mail app would make a link of them. */
const unlinked = (text: string): string =>
  text.replace(/\p{Cf}/gu, '').replace(/[.:@。．](?=[\p{L}/])/gu, '$& ');

const nameOf = ({ riderName }: Pick<Addressee, 'riderName'>): string =>
  unlinked(riderName) || 'A rider';

const at = ({ utcOffsetMin }: Addressee, moment: number): string =>
  formatMoment(moment, utcOffsetMin);

// It reached the server as a wait, and so lies a moment off the minute that the rider chose.
const dueTime = (to: Addressee, { dueAt }: Deadline): string =>
  at(to, Date.parse(dueAt) + MINUTE_MS / 2);

function mailTo(site: Site, to: Recipient, subject: string, paragraphs: Paragraph[]): Mail {
  const page = `${site.url}/contact/${to.consentToken}`;
  return {
    to: to.email,
    subject,
    text: [...paragraphs, `To get no more of these mails:\n${page}\n`].filter(Boolean).join('\n\n'),
    optOutUrl: `${page}?answer=stop`,
  };
}

function whereToLook(
  site: Site,
  to: Addressee,
  { place, deadline }: Situation,
  token: string,
): Paragraph[] {
  const route = deadline?.route;
  const facts: Paragraph[] = [
    place
      ? `Last position: ${formatHemispheres(place).join(', ')}, at ${at(to, place.ts)}`
      : 'Their position is not known.',
    place?.batteryPct !== undefined && `Phone battery then: ${place.batteryPct}%`,
    route && `Planned route: ${unlinked(route.name)}, ${formatDistance(route.distanceM, to.units)}`,
    to.vehicle && `Vehicle: ${unlinked(to.vehicle)}`,
  ];
  return [
    facts.filter(Boolean).join('\n'),
    `See the latest on a map:\n${watchUrl(site.url, token)}`,
    NO_RESCUE,
  ];
}

export function requestMail(site: Site, to: Recipient, rider: User): Mail {
  const name = nameOf({ riderName: rider.displayName });
  return mailTo(site, to, `${name} asks you to be their emergency contact`, [
    `${name} (${rider.email}) rides with Dustline, a motorcycle app, and has named you as an emergency contact.`,
    'If you agree, Dustline will mail you when they raise an SOS or are not back by the time they set, with their last position, and again when it is over.',
    `To agree, open this link and confirm:\n${site.url}/contact/${to.consentToken}`,
    'If you do nothing, you get no alerts.',
  ]);
}

export function sosMail(
  site: Site,
  to: Addressee,
  situation: Situation & { sos: OwnSos },
  token: string,
): Mail {
  const { heldAt, reason } = situation.sos;
  return mailTo(site, to, `SOS from ${nameOf(to)}`, [
    `${nameOf(to)} raised an SOS in Dustline at ${at(to, Date.parse(heldAt))}.`,
    reason && `Reason: ${SOS_REASONS[reason]}`,
    ...whereToLook(site, to, situation, token),
  ]);
}

export function sosEndedMail(
  site: Site,
  to: Addressee,
  { deadline }: Situation,
  closerName: string | undefined,
  now: number,
): Mail {
  const name = nameOf(to);
  const isClosed = closerName !== undefined;
  return mailTo(site, to, `The SOS from ${name} ${isClosed ? 'was closed' : 'has ended'}`, [
    isClosed
      ? `${nameOf({ riderName: closerName })}, who leads or crews their ride, closed the SOS at ${at(to, now)}. ${name} did not end it themselves, so check that they are well.`
      : `${name} ended their SOS at ${at(to, now)}.`,
    deadline?.overdue &&
      `They have still not checked in. They were due by ${dueTime(to, deadline)}.`,
  ]);
}

export const overdueMail = (
  site: Site,
  to: Addressee,
  situation: Situation & { deadline: Deadline },
  token: string,
): Mail =>
  mailTo(site, to, `${nameOf(to)} is overdue`, [
    `${nameOf(to)} meant to be back by ${dueTime(to, situation.deadline)}, and has not checked in with Dustline. They may only be out of signal, or their phone may be flat.`,
    situation.sos && 'They also have an SOS open.',
    ...whereToLook(site, to, situation, token),
    'You will get another mail when they check in.',
  ]);

export const turnedUpMail = (
  site: Site,
  to: Addressee,
  { deadline, sos }: Situation,
  now: number,
): Mail =>
  mailTo(site, to, `${nameOf(to)} has ${deadline ? 'been in touch' : 'checked in'}`, [
    deadline
      ? `${nameOf(to)} has set a later time, and now means to be back by ${dueTime(to, deadline)}.`
      : `${nameOf(to)} has checked in, and is no longer overdue. Dustline heard so at ${at(to, now)}.`,
    sos && 'Their SOS is still open.',
  ]);

export const accountDeletedMail = (site: Site, to: Addressee, now: number): Mail =>
  mailTo(site, to, `${nameOf(to)} has deleted their Dustline account`, [
    `The account of ${nameOf(to)} was deleted from their app at ${at(to, now)}, while the alert that you were mailed about was still open.`,
    'Dustline can tell you no more, so check that they are well.',
  ]);
