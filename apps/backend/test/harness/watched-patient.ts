import { DAY_MS, flagRoutes, patientRoutes, toInstant, type FlagKind } from '@glomera/shared';
import { egfrRecord, sampleRecord } from './sample-records';
import type { TestApi } from './test-api';

/** A linked pair, with shorthands for what the patient records and the doctor then sees. */
export async function watchedPatient(api: TestApi) {
  const pair = await api.linkedPair();
  const { patient, doctor } = pair;
  const params = { patientId: patient.id };
  const ago = (days: number) => toInstant(api.clock.now() - days * DAY_MS);
  const overview = () => doctor.call(patientRoutes.overview, { params });
  const flag = async (kind: FlagKind) =>
    (await overview()).flags.find((each) => each.kind === kind);
  const rewrite = (record: object, data: object | null) =>
    patient.push({ ...record, updatedAt: ago(-1), data });

  return {
    ...pair,
    params,
    ago,
    dayAgo: (days: number) => ago(days).slice(0, 10),
    creatinine: (days: number, creatinine: number) =>
      egfrRecord({ creatinine, measuredAt: ago(days) }),
    temperature: (value: number) =>
      sampleRecord('vital', {
        type: 'temperature',
        value,
        unit: 'celsius',
        day: ago(0).slice(0, 10),
        time: '09:00',
        measuredAt: ago(0),
      }),
    edit: (record: { data: object }, fields: object) =>
      rewrite(record, { ...record.data, ...fields }),
    remove: (record: object) => rewrite(record, null),
    overview,
    flag,
    async review(kind: FlagKind) {
      const { id, revision } = (await flag(kind))!;
      await doctor.call(flagRoutes.review, {
        params: { ...params, flagId: id },
        body: { revision },
      });
    },
    async alertsTo({ user }: typeof doctor) {
      await api.settle();
      return api.mail.to(user.email).filter(({ code }) => !code);
    },
  };
}
