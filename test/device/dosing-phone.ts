import { randomUUID } from 'node:crypto';
import { medicationRecord, type TestApi } from '@glomera/backend/test';
import { doseStatusAt, dueInstant, localDay, localTime } from '@glomera/shared';
import { expect } from 'vitest';
import { answerDoses } from '../../apps/mobile/src/storage/doses/dose-answers';
import { TestPhone } from './test-phone';

/** A patient's phone, driven as the screens drive it. Times read `03-01 08:00`, in 2027 and `zone`. */
export class DosingPhone {
  constructor(
    private readonly api: TestApi,
    readonly phone: TestPhone,
    private readonly zone = 'Europe/Moscow',
  ) {}

  static async start(api: TestApi, time = '03-01 07:00', timeZone = 'Europe/Moscow') {
    api.clock.set(instantOf(time, timeZone));
    const patient = await api.signUp('patient', { timeZone });
    const phone = await TestPhone.of(api, patient, { timeZone });
    return Object.assign(new DosingPhone(api, phone, timeZone), { patient });
  }

  get account() {
    return this.phone.account;
  }

  get centre() {
    return this.phone.hardware.notificationCentre;
  }

  get scheduled() {
    return this.centre.state.getState().scheduled;
  }

  get shown() {
    return this.centre.state.getState().shown;
  }

  get status() {
    return this.account.reminders.status.getState();
  }

  spell = (at: string | number) =>
    `${localDay(at, this.zone).slice(5)} ${localTime(at, this.zone)}`;

  /** Lets time pass with the app asleep, and gives the times at which the phone rang. */
  waitUntil(time: string) {
    const before = this.shown.length;
    this.api.clock.set(instantOf(time, this.zone));
    this.centre.deliver();
    return this.shown.slice(before).map(({ at }) => this.spell(at));
  }

  async rebuild() {
    expect(await this.account.reminders.rebuild.run()).toBe(true);
  }

  /** Exchanges changes with the server, and then the doses that follow from them. */
  async sync() {
    await this.phone.sync();
    await this.rebuild();
    await this.phone.sync();
  }

  async reopen() {
    await this.phone.restart();
    await this.rebuild();
  }

  /** Critical tacrolimus, 2 mg at 08:00, unless `fields` differ. */
  async add(fields = {}) {
    const id = randomUUID();
    await this.account.schedule.saveMedication(id, medicationRecord({ slots: [], ...fields }).data);
    await this.rebuild();
    return id;
  }

  async edit(id: string, fields: object) {
    await this.account.schedule.changeMedication(id, (stored) => ({ ...stored, ...fields }));
    await this.rebuild();
  }

  /** Those whose time starts with `when`. */
  async doses(when = '') {
    const doses = await this.account.records.list('dose', { oldestFirst: true });
    return when ? doses.filter(({ dueAt }) => this.spell(dueAt).startsWith(when)) : doses;
  }

  /** Such as `08:00 2 taken`. */
  async log(day: string) {
    return (await this.doses(day)).map(
      (dose) =>
        `${localTime(dose.dueAt, this.zone)} ${dose.doseAmount} ${doseStatusAt(dose, this.api.clock.now())}`,
    );
  }

  async answer(doses, status: 'taken' | 'skipped' | 'pending') {
    const answered = await answerDoses(this.account.records, doses, {
      status,
      tappedAt: this.api.clock.now(),
    });
    await this.rebuild();
    return answered;
  }

  async take(when: string) {
    return this.answer(await this.doses(when), 'taken');
  }
}

function instantOf(time: string, zone: string) {
  return dueInstant(`2027-${time.slice(0, 5)}`, time.slice(6), zone);
}
