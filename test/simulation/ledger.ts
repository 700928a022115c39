import { isDeepStrictEqual } from 'node:util';
import type { RecordKind } from '@glomera/shared';
import type { TestPhone } from '../device/test-phone';

/** What a person decides in each kind. Amounts and times are never used twice in a run. */
const DECISIONS = {
  dose: ({ status, actedAt }) => (status === 'pending' ? null : `${status} at ${actedAt}`),
  medication: ({ status, doseAmount, times }) => `${status}, ${doseAmount} mg at ${times}`,
  egfr: ({ creatinine }) => `${creatinine}`,
  wellbeing: ({ level }) => level,
};

export async function decisionOn(phone: TestPhone, record: { kind: RecordKind; id: string }) {
  const held = await phone.read(record);
  return held && DECISIONS[record.kind](held);
}

interface SentMessage {
  id: string;
  phone: TestPhone;
  /** Empty once deleted. */
  body: string;
  isInstruction?: boolean;
  /** The texts that the patient has acknowledged. */
  acknowledged: string[];
}

/** What the people did, kept apart from the code under test, with no regard to any clock. */
export class Ledger {
  /** By record id: each phone's last decision, unless the other made one in full view of it. */
  readonly standing = new Map<string, { kind: RecordKind; byPhone: Map<TestPhone, unknown> }>();
  readonly criticalMarks = new Set<string>();
  readonly messages: SentMessage[] = [];

  async decide(phone: TestPhone, kind: RecordKind, id: string, write: () => Promise<unknown>) {
    const record = { kind, id };
    const { byPhone } = this.standing.get(id) ?? { byPhone: new Map() };
    for (const [author, decision] of byPhone) {
      const isUnmistakable = decision !== null && kind !== 'wellbeing';
      const isInView =
        (isUnmistakable && decision === (await decisionOn(phone, record))) ||
        (!(await author.account.records.isUnsent(kind, id)) &&
          isDeepStrictEqual(await author.read(record), await phone.read(record)));
      if (isInView) byPhone.delete(author);
    }
    await write();
    this.standing.set(id, { kind, byPhone: byPhone.set(phone, await decisionOn(phone, record)) });
  }
}
