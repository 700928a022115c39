import { expect, it } from 'vitest';
import { inviteCodeSchema } from './invite-code';

it.each(['AC7KMX', 'ac7 kmx', ' AC7-KMX ', 'АС7КМХ', 'ас7кмх'])('reads %j', (typed) => {
  expect(inviteCodeSchema.parse(typed)).toBe('AC7KMX');
});

it.each(['AC7KM', 'AC7KMXX', 'ЖС7КМХ'])('refuses %j', (typed) => {
  expect(inviteCodeSchema.safeParse(typed).error.issues[0].message).toBe('not_an_invite_code');
});
