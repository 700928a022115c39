import { isKind, type SyncRecord } from '@glomera/shared';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { RecordListeners } from '../src/application/records/record-listeners';
import { doseRecord, egfrRecord, START, useApi } from './harness';

const api = useApi();

describe('records.changed', () => {
  it('reaches the other devices and the doctor on any server, and nobody else', async () => {
    const { patient, doctor } = await api.linkedPair();
    const { url, server } = await api.anotherServer();
    const [writer, ofTablet, ofDoctor, ofStranger] = await Promise.all([
      patient.socket(),
      (await patient.anotherDevice()).socket(),
      doctor.socket(url),
      (await api.signUp('doctor')).socket(),
    ]);
    await patient.push(egfrRecord(), doseRecord());

    expect(await ofTablet.next('records.changed')).toEqual({ patientId: patient.id });
    expect(await ofDoctor.next('records.changed')).toEqual({ patientId: patient.id });
    for (const socket of [writer, ofTablet, ofStranger]) {
      expect(await socket.received('records.changed')).toEqual([]);
    }
    await server.close();
  });
});

describe('record listeners', () => {
  const handle = vi.fn(async (scope: object, records: SyncRecord[]) => void [scope, records]);
  const wakesOn = (record: SyncRecord) =>
    !isKind(record, 'dose') || record.data?.status !== 'taken';
  beforeAll(() => api.get(RecordListeners).add({ kinds: ['egfr', 'dose'], wakesOn, handle }));

  it('hear of a write and of its deletion without waiting for a sweep', async () => {
    const patient = await api.signUp('patient');
    const record = egfrRecord();
    for (const written of [record, { ...record, updatedAt: START, data: null }]) {
      await patient.push(written);
      await expect
        .poll(() => handle.mock.lastCall)
        .toMatchObject([{ patientId: patient.id }, [written]]);
    }
  });

  it('are not woken by a write that none wants', async () => {
    const patient = await api.signUp('patient');
    handle.mockClear();
    await patient.push(doseRecord({ status: 'taken', critical: false }));
    await api.settle();
    expect(handle).not.toHaveBeenCalled();
  });

  it('get the records again until they have handled them', async () => {
    const patient = await api.signUp('patient');
    const record = egfrRecord();
    handle.mockClear().mockRejectedValueOnce(new Error('Interrupted'));
    await patient.push(record);
    await expect.poll(() => handle.mock.calls.length).toBeGreaterThan(0);
    await api.settle();
    await api.settle();
    expect(handle.mock.calls.map(([, records]) => records)).toMatchObject([[record], [record]]);
  });
});
