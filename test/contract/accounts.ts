import { PASSWORD, refusal } from '@glomera/backend/test';
import { authRoutes, inviteRoutes, linkRoutes, profileRoutes } from '@glomera/shared';
import { expect, it } from 'vitest';
import { heard, type Subject } from './subject';

export function accountsContract(server: Subject) {
  it('signs in with a password or a code, and refuses wrong ones', async () => {
    const { user } = await server.signUp('patient');
    const { email } = user;
    const signIn = (password) => server.call(authRoutes.signIn, { body: { email, password } });
    expect((await signIn(PASSWORD)).user).toEqual(user);

    const { challengeId } = await server.call(authRoutes.requestCode, { body: { email } });
    const body = { challengeId, code: server.codeFor(email), newPassword: 'another long one' };
    expect((await server.call(authRoutes.verifyCode, { body })).user).toEqual(user);
    expect(await refusal(server.call(authRoutes.verifyCode, { body }))).toBe('wrong_code');
    expect(await refusal(signIn(PASSWORD))).toBe('wrong_credentials');
  });

  it('keeps a socket through a token refresh, and closes it at sign-out', async () => {
    const { user, tokens, connect } = await server.signUp('doctor');
    const socket = await connect();
    const renewed = await server.call(authRoutes.refresh, { body: tokens });
    const device = server.deviceOf({ user, tokens: renewed });
    const changes = heard(socket, 'profile.changed');
    await device.call(profileRoutes.update, { body: { locale: 'ru' } });
    expect(await device.call(profileRoutes.read)).toEqual({
      ...user,
      locale: 'ru',
      fieldUpdatedAt: { locale: expect.any(String) },
    });
    await expect.poll(changes).toEqual([{ userId: user.id }]);

    await device.call(authRoutes.signOut);
    await expect.poll(socket.connected.getState).toBe(false);
    expect(await refusal(device.call(profileRoutes.read))).toBe('unauthenticated');
  });

  it('links a pair by a single-use code, once the doctor accepts', async () => {
    const [patient, doctor] = [await server.signUp('patient'), await server.signUp('doctor')];
    const changes = heard(await doctor.connect(), 'link.changed');
    expect(await refusal(patient.call(inviteRoutes.create))).toBe('wrong_role');
    const used = await doctor.call(inviteRoutes.create);
    const spare = await doctor.call(inviteRoutes.create);
    const request = ({ code }) => patient.call(linkRoutes.request, { body: { code } });

    const peer = await patient.call(linkRoutes.preview, { body: used });
    const link = await request(used);
    expect(link).toMatchObject({ status: 'pending', doctorId: doctor.id, peer });
    expect(await refusal(request(used))).toBe('invite_invalid');
    expect(await refusal(request(spare))).toBe('already_linked');
    expect((await doctor.call(inviteRoutes.list, { query: {} })).items).toEqual([spare]);
    await doctor.call(inviteRoutes.revoke, { params: spare });
    expect(await refusal(request(spare))).toBe('invite_invalid');

    const params = { linkId: link.id };
    const links = async () => (await patient.call(linkRoutes.list, { query: {} })).items;
    await doctor.call(linkRoutes.accept, { params });
    expect(await links()).toEqual([{ ...link, status: 'active' }]);
    await patient.call(linkRoutes.end, { params });
    expect(await links()).toEqual([]);
    expect(await refusal(doctor.call(linkRoutes.accept, { params }))).toBe('link_not_pending');
    await expect
      .poll(() => changes().map(({ status }) => status))
      .toEqual(['pending', 'active', 'ended']);
  });
}
