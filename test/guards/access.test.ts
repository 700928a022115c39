import { egfrRecord, TestUser, useApi } from '@glomera/backend/test';
import { CLIENT_EVENTS, inviteRoutes, linkRoutes } from '@glomera/shared';
import { expect, test } from 'vitest';
import { Caller, nameOf } from './caller';
import { FINAL_CALLS, SAMPLE_CALLS, type SampleCall } from './sample-calls';
import { createScene, type Scene } from './scene';

const api = useApi();
const ALL_CALLS = [...SAMPLE_CALLS, ...FINAL_CALLS];

const namesNobody = ({ openTo }: SampleCall) => openTo === 'public' || openTo === 'self';
const isOpenTo = (role) => (sample: SampleCall) => [role, 'both'].includes(sample.openTo);

/** Every row that concerns the scene. Another patient's own records may reuse its ids. */
async function rowsOf({ params: { patientId, linkId, code } }: Scene) {
  await api.settle();
  const rows = await api.rowsHolding(patientId, linkId, code);
  return rows.filter(({ table, row }) => table !== 'records' || row.patient_id === patientId);
}

async function expectIntactAfter(scene: Scene, attempts: () => Promise<void>) {
  const before = await rowsOf(scene);
  await attempts();
  expect(await rowsOf(scene)).toEqual(before);
}

async function expectRefused(caller: Caller, samples: SampleCall[], scene: Scene) {
  const statuses = caller.client instanceof TestUser ? [403, 404] : [401];
  for (const sample of samples) {
    const { status } = await caller.make(sample, scene);
    expect.soft(status, nameOf(sample.target)).toBeOneOf(statuses);
  }
}

async function expectNoLeak(caller: Caller, samples: SampleCall[], scene: Scene, also = []) {
  for (const sample of samples) {
    const { status, text } = await caller.make(sample, scene);
    expect.soft(status, nameOf(sample.target)).toBeLessThan(500);
    for (const secret of [scene.secret, ...also])
      expect.soft(text, nameOf(sample.target)).not.toContain(secret);
  }
}

/** Both of the pair do all that they can, while `listener` has a socket open. */
async function expectToHearNothing(listener: Caller, scene: Scene) {
  const socket = await listener.connect();
  socket.frames.length = 0;
  const witness = await (await scene.patient.anotherDevice()).socket();
  for (const role of ['patient', 'doctor']) {
    const caller = new Caller(scene[role]);
    const writes = SAMPLE_CALLS.filter(isOpenTo(role)).filter(
      ({ target }) => target.method !== 'GET',
    );
    for (const sample of writes) await caller.make(sample, scene);
  }
  await scene.patient.push(egfrRecord());
  await witness.next('records.changed');
  await api.settle();
  await socket.received('reply');
  const { patientId, linkId, attachmentId } = scene.params;
  expect(JSON.stringify(socket.frames)).not.toMatch(
    new RegExp([patientId, linkId, attachmentId, scene.chatFileId].join('|')),
  );
}

test('every route and socket event of the server has a sample call', () => {
  const served = [...api.server.routes, ...Object.keys(CLIENT_EVENTS)].map(nameOf);
  const sampled = ALL_CALLS.map(({ target }) => nameOf(target));
  expect([...new Set(sampled)].sort()).toEqual([...new Set(served)].sort());
});

test('nobody gets past the public routes without signing in', async () => {
  const scene = await createScene(api);
  const guarded = ALL_CALLS.filter(({ openTo }) => openTo !== 'public');
  await expectIntactAfter(scene, () => expectRefused(new Caller(api.nobody), guarded, scene));
});

const endLink = ({ patient, params }: Scene) => patient.call(linkRoutes.end, { params });

const OUTSIDERS = {
  'another patient of the same doctor': async ({ doctor }: Scene) => {
    const patient = await api.signUp('patient');
    await api.link(patient, doctor);
    return patient;
  },
  'an unlinked doctor': async () => (await api.linkedPair()).doctor,
  'a pending doctor': async (scene: Scene) => {
    const doctor = await api.signUp('doctor');
    await endLink(scene);
    scene.params.threadId = await api.requestLink(scene.patient, doctor);
    return doctor;
  },
  'a former doctor': async (scene: Scene) => {
    const successor = await api.signUp('doctor');
    await endLink(scene);
    await api.link(scene.patient, successor);
    scene.params.code = (await successor.call(inviteRoutes.create)).code;
    return scene.doctor;
  },
};

test.each(Object.keys(OUTSIDERS))('%s reads, changes and hears nothing', async (who) => {
  const scene = await createScene(api);
  const caller = new Caller(await OUTSIDERS[who](scene));
  // Their own ended link is answered as after a lost reply, and nothing changes.
  const isOwn = ({ target }) => who === 'a former doctor' && target.path?.includes(':linkId');
  const isAllowed = (sample) => namesNobody(sample) || isOwn(sample);
  // A request shows the doctor who is asking.
  const identity = who === 'a pending doctor' ? [] : [scene.patient.id, scene.patient.user.email];

  await expectIntactAfter(scene, async () => {
    await expectNoLeak(caller, SAMPLE_CALLS.filter(isAllowed), scene, identity);
    await expectRefused(
      caller,
      ALL_CALLS.filter((sample) => !isAllowed(sample)),
      scene,
    );
  });
  await expectToHearNothing(caller, scene);
});

test.each(['patient', 'doctor'])('the linked %s can do their part, and no more', async (role) => {
  const scene = await createScene(api);
  const caller = new Caller(scene[role]);
  await caller.connect();
  const others = ALL_CALLS.filter((sample) => !namesNobody(sample) && !isOpenTo(role)(sample));
  await expectIntactAfter(scene, () => expectRefused(caller, others, scene));

  // This also shows that the others were refused for who they are, not for what they sent.
  for (const sample of ALL_CALLS.filter(isOpenTo(role))) {
    const isFinal = FINAL_CALLS.includes(sample);
    const device = isFinal ? new Caller(await scene[role].anotherDevice()) : caller;
    const { status, text } = await device.make(sample, scene);
    expect.soft(status, `${nameOf(sample.target)} ${text.slice(0, 200)}`).toBeLessThan(300);
  }
});

test('another pair gain nothing by using the ids in their own record and thread', async () => {
  const [scene, own] = [await createScene(api), await api.linkedPair()];
  const params = { ...scene.params, patientId: own.patient.id, threadId: own.linkId };
  const aimed = { ...scene, params };
  const [patient, doctor] = [new Caller(own.patient), new Caller(own.doctor)];

  await expectIntactAfter(scene, async () => {
    const reads = SAMPLE_CALLS.filter(({ target }) => target.method === 'GET');
    const deletions = SAMPLE_CALLS.filter(({ target }) => target.method === 'DELETE');
    const rest = SAMPLE_CALLS.filter((sample) => !deletions.includes(sample));
    for (const samples of [rest, reads, deletions])
      for (const caller of [patient, doctor]) await expectNoLeak(caller, samples, aimed);
    for (const sample of FINAL_CALLS)
      await expectNoLeak(new Caller(await own.patient.anotherDevice()), [sample], aimed);
  });
  const scan = await scene.patient.fetch(`/attachments/${params.attachmentId}/content`);
  expect(await scan.text()).toContain(scene.secret);
});
