import { invitationIn, invitationPath, pastedCodeSchema } from '../src/text/invitation';

test.each(['dustline://', 'http://localhost:8081/'])(
  'a join link under %s is read back',
  (base) => {
    const invitation = { type: 'event', code: 'ACD346' } as const;
    expect(invitationIn(`${base}${invitationPath(invitation)}?from=chat`)).toEqual(invitation);
  },
);

test.each(['', 'dustline://join/club/ACD346', 'dustline://join/group/ACD3467', 'file:///a.gpx'])(
  '%j is no invitation',
  (url) => {
    expect(invitationIn(url)).toBeUndefined();
  },
);

test.each([
  ' acd 346 ',
  'ACD-346',
  'Join “Sunday” on Dustline, or open dustline://join/group/ACD346.',
])('the code is found in %j', (text) => {
  expect(pastedCodeSchema.parse(text)).toBe('ACD346');
});
