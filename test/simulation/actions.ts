import { egfrRecord, medicationRecord, times, wellbeingRecord } from '@glomera/backend/test';
import { ANSWER_WINDOW_MS, HOUR_MS, localDay, MINUTE_MS, toInstant } from '@glomera/shared';
import { answerDoses } from '../../apps/mobile/src/storage/doses/dose-answers';
import type { TestPhone } from '../device/test-phone';
import { LARGEST_CLOCK_ERROR_MS, LAST_DAY, ZONE, type World } from './world';

/** Gives what it did, or nothing if there was nothing to do it to. */
type Action = (phone: TestPhone, world: World) => Promise<string | undefined>;

function newRegimen({ dice, serial }: World) {
  return {
    doseAmount: serial(),
    times: [dice.pick(['08:00', '13:00']), dice.pick(['15:00', '20:00', '23:30'])],
  };
}

export const addMedication: Action = async (phone, world) => {
  const id = world.dice.id();
  const slots = [{ key: 'a' }, { key: 'b' }];
  const { data } = medicationRecord({ ...newRegimen(world), slots, endDate: LAST_DAY });
  await world.ledger.decide(phone, 'medication', id, () =>
    phone.account.schedule.saveMedication(id, data),
  );
  return `adds ${id}: ${data.doseAmount} mg at ${data.times}`;
};

const editMedication: Action = async (phone, world) => {
  const { dice, ledger, serial } = world;
  const { records, schedule } = phone.account;
  const held = dice.pick(await records.list('medication'));
  if (!held) return;
  const status = dice.pick(['active', 'active', 'paused']);
  const change = dice.chance(0.3)
    ? { notes: `Note ${serial()}` }
    : { ...newRegimen(world), status };
  const draft = dice.chance(0.05) ? null : { ...held, ...change };
  const save = () => schedule.saveMedication(held.id, draft);
  await (draft && change.notes ? save() : ledger.decide(phone, 'medication', held.id, save));
  return `changes ${held.id} to ${JSON.stringify(draft && change)}`;
};

const answerDose: Action = async (phone, { dice, ledger }) => {
  const { records } = phone.account;
  const tappedAt = phone.ports.clock.now();
  const from = toInstant(tappedAt - ANSWER_WINDOW_MS);
  const dose = dice.pick(await records.list('dose', { from, oldestFirst: true, limit: 3 }));
  if (!dose) return;
  const status = dice.pick(['taken', 'skipped', 'pending'].filter((each) => each !== dose.status));
  await ledger.decide(phone, 'dose', dose.id, () =>
    answerDoses(records, [dose], { status, tappedAt }),
  );
  return `sets ${dose.id} from ${dose.status} to ${status}`;
};

const markDay: Action = async (phone, { dice, ledger, patient }) => {
  const level = dice.pick(['good', 'bad', 'critical']);
  const mark = wellbeingRecord(patient.id, level, localDay(phone.ports.clock.now(), ZONE));
  await ledger.decide(phone, 'wellbeing', mark.id, () => phone.save(mark));
  if (level === 'critical') ledger.criticalMarks.add(mark.id);
  return `marks ${mark.data.day} ${level}`;
};

const writeResult: Action = async (phone, { dice, ledger, serial }) => {
  const held = dice.pick(await phone.account.records.list('egfr'));
  const id = held?.id ?? dice.id();
  const data =
    held && dice.chance(0.2) ? null : egfrRecord({ creatinine: 1 + serial() / 100 }).data;
  await ledger.decide(phone, 'egfr', id, () => phone.save({ kind: 'egfr', id, data }));
  return `sets result ${id} to ${data?.creatinine}`;
};

const sendMessage: Action = async (phone, { dice, ledger, serial, threadId, doctorsPhone }) => {
  const { chat } = phone.account;
  const body = `Text ${serial()}`;
  const isInstruction = phone === doctorsPhone && dice.chance(0.5);
  const id = await (isInstruction
    ? chat.instruct(threadId, { type: 'general', title: body })
    : chat.send(threadId, { body }));
  ledger.messages.push({ id, phone, body, isInstruction, acknowledged: [] });
  return `${isInstruction ? 'instructs' : 'sends'} ${body}`;
};

const changeMessage: Action = async (phone, { dice, ledger, serial, threadId }) => {
  const { chat } = phone.account;
  const sent = dice.pick(ledger.messages.filter((each) => each.phone === phone && each.body));
  if (!sent) return;
  const { messages } = await chat.history.window(threadId, 1000);
  const shown = messages.find(({ id }) => id === sent.id);
  sent.body = dice.chance(0.3) ? '' : `Text ${serial()}`;
  if (!sent.body) await chat.remove(shown);
  else if (sent.isInstruction) await chat.amend(shown, { type: 'general', title: sent.body });
  else await chat.edit(shown, sent.body);
  return `changes ${shown.body} to ${sent.body || 'nothing'}`;
};

const readThread: Action = async (phone, { ledger, threadId, doctorsPhone }) => {
  const { chat } = phone.account;
  const { thread, messages } = await chat.history.window(threadId, 1000);
  await chat.markRead(threadId, thread.lastSeenId);
  const open = messages.find((each) => each.instruction?.status === 'open' && !each.deletedAt);
  if (!open || phone === doctorsPhone) return 'reads the thread';
  await chat.acknowledge(open);
  ledger.messages.find(({ id }) => id === open.id)!.acknowledged.push(open.body);
  return `acknowledges ${open.body}`;
};

const switchNetwork: Action = async (phone) => {
  if (phone.network.isOnline) phone.goOffline();
  else phone.goOnline();
  return phone.network.isOnline ? 'is online' : 'is offline';
};

const switchApps: Action = async ({ hardware, ports }) => {
  hardware.setForeground(!ports.device.isInForeground());
  return ports.device.isInForeground() ? 'opens the app' : 'leaves the app';
};

const restart: Action = async (phone) => {
  await phone.restart();
  return 'restarts';
};

export const setClock: Action = async (phone, { dice }) => {
  const largest = dice.pick([0, MINUTE_MS, HOUR_MS, LARGEST_CLOCK_ERROR_MS]);
  phone.clockErrorMs = dice.between(-largest, largest);
  return `has a clock that is off by ${phone.clockErrorMs} ms`;
};

const MISHAPS = [switchNetwork, switchApps, restart, setClock];
const CHAT = [sendMessage, sendMessage, changeMessage, readThread];
const DOSES = [answerDose, answerDose, editMedication];

export const DOCTOR_ACTIONS = [...MISHAPS, ...CHAT, ...CHAT];

/** Each run keeps to one of these, so that the two phones often meet on one record. */
export const PATIENT_HABITS = [
  [CHAT, DOSES, DOSES, markDay, writeResult, addMedication],
  [DOSES, DOSES, DOSES, DOSES],
  [DOSES, times(6, () => editMedication)],
  [times(3, () => markDay), times(6, () => writeResult)],
  [CHAT, CHAT],
].map((habits) => [MISHAPS, ...habits].flat());
