import { randomInt, randomUUID } from 'node:crypto';
import {
  ApiError,
  DAY_MS,
  inviteRoutes,
  linkRoutes,
  peerOf,
  toInstant,
  type DoctorLink,
  type InviteCode,
  type LinkStatus,
  type Peer,
} from '@glomera/shared';
import { pageOf } from './router';
import { involves, type Link, type World } from './world';

export function serveLinks(world: World): void {
  const { routes, sockets, links, clock } = world;
  let invites: InviteCode[] = [];
  const usable = (): InviteCode[] =>
    invites.filter(({ usedBy, expiresAt }) => !usedBy && expiresAt > world.now());
  const peer = (id: string): Peer => linkRoutes.preview.reply.parse(world.user(id));
  const seenBy = (userId: string, link: Link): DoctorLink => ({
    ...link,
    peer: peer(peerOf(link, userId)),
  });

  function usableInvite(code: string): InviteCode {
    const invite = usable().find((each) => each.code === code);
    if (!invite) throw new ApiError('invite_invalid');
    return invite;
  }

  function ownLink(userId: string, linkId: string): Link {
    const link = links.find((each) => each.id === linkId && involves(each, userId));
    if (!link) throw new ApiError('not_linked');
    return link;
  }

  function moveTo(link: Link, status: LinkStatus): void {
    const { createdAt, ...change } = Object.assign(link, { status });
    sockets.emit([link.patientId, link.doctorId], 'link.changed', change);
  }

  const currentLinks = (userId: string): Link[] =>
    links.filter((link) => link.status !== 'ended' && involves(link, userId));

  routes.on(inviteRoutes.create, (_, { userId: doctorId }) => {
    const code = String(randomInt(100_000, 1_000_000));
    const invite = { code, doctorId, expiresAt: toInstant(clock.now() + 7 * DAY_MS), usedBy: null };
    invites.unshift(invite);
    return invite;
  });
  routes.on(inviteRoutes.list, ({ query }, { userId }) => {
    const own = usable().filter(({ doctorId }) => doctorId === userId);
    return pageOf(own, ({ code }) => code, query);
  });
  routes.on(inviteRoutes.revoke, ({ params: { code } }, { userId }) => {
    if (usableInvite(code).doctorId !== userId) throw new ApiError('invite_invalid');
    invites = invites.filter((invite) => invite.code !== code);
  });

  routes.on(linkRoutes.preview, ({ body }) => peer(usableInvite(body.code).doctorId));
  routes.on(linkRoutes.request, ({ body }, { userId: patientId }) => {
    const invite = usableInvite(body.code);
    if (currentLinks(patientId).length > 0) throw new ApiError('already_linked');
    invite.usedBy = patientId;
    const pair = { patientId, doctorId: invite.doctorId };
    const link: Link = { ...pair, id: randomUUID(), status: 'pending', createdAt: world.now() };
    links.unshift(link);
    moveTo(link, 'pending');
    return seenBy(patientId, link);
  });
  routes.on(linkRoutes.list, ({ query }, { userId }) => {
    const listed = currentLinks(userId)
      .filter(({ status }) => status === (query.status ?? status))
      .map((link) => seenBy(userId, link));
    return pageOf(listed, ({ id }) => id, query);
  });
  routes.on(linkRoutes.accept, ({ params }, { userId }) => {
    const link = ownLink(userId, params.linkId);
    if (link.status === 'ended') throw new ApiError('link_not_pending');
    if (link.status === 'pending') moveTo(link, 'active');
    return seenBy(userId, link);
  });
  routes.on(linkRoutes.end, ({ params }, { userId }) => {
    const link = ownLink(userId, params.linkId);
    if (link.status !== 'ended') moveTo(link, 'ended');
  });
}
