import { describe, expect, it } from 'vitest';
import { instructionContentSchema } from './instruction';
import { messageContentSchema, type Message } from './message';
import { applyMessageChange, type MessageChange } from './message-change';
import { previewOf } from './thread';

const id = 'm';
const send = {
  action: 'send',
  id,
  content: messageContentSchema.parse({ body: 'Hello' }),
} as const;
const order = (title: string) => instructionContentSchema.parse({ type: 'general', title });
const instruct = { action: 'instruct', id, content: order('Drink more') } as const;

function apply(held: Message | null, actorId: string, change: MessageChange) {
  const changeId = (held?.changeId ?? 0) + 1;
  const at = `2027-01-07T10:0${changeId}:00.000Z`;
  const context = {
    threadId: 't',
    patientId: 'patient',
    actorId,
    actorName: 'Dr. Orlova',
    at,
    changeId,
  };
  return applyMessageChange(held, change, context);
}

describe('a message', () => {
  const sent = apply(null, 'patient', send);
  const edit = { action: 'edit', id, revision: 2, body: 'Hello, doctor' } as const;
  const edited = apply(sent, 'patient', edit);

  it('keeps its place when edited', () => {
    expect(edited).toMatchObject({
      body: 'Hello, doctor',
      position: 1,
      changeId: 2,
      sentAt: sent.sentAt,
    });
    expect(edited.editedAt).not.toBeNull();
  });

  it('is not changed by a repeated send or edit', () => {
    expect(apply(edited, 'patient', send)).toBe(edited);
    expect(apply(edited, 'patient', edit)).toBe(edited);
  });

  it('refuses an edit of a revision that another edit replaced', () => {
    expect(() => apply(edited, 'patient', { ...edit, body: 'Hi' })).toThrow(/another device/);
  });

  it('loses its content for good when deleted', () => {
    const deleted = apply(edited, 'patient', { action: 'delete', id });
    expect(JSON.stringify(deleted)).not.toContain('Hello');
    expect(apply(deleted, 'patient', send)).toBe(deleted);
    expect(() => apply(deleted, 'patient', { ...edit, revision: 3 })).toThrow(/no such/);
  });

  it.each([send, edit, { action: 'delete', id } as const])(
    'refuses $action by the other side',
    (change) => {
      expect(() => apply(sent, 'doctor', change)).toThrow(/Only its sender/);
    },
  );

  it('is previewed without half an emoji', () => {
    expect(previewOf({ ...sent, body: `a${'💊'.repeat(200)}` }).body).toBe(`a${'💊'.repeat(99)}`);
  });
});

describe('an instruction', () => {
  const issued = apply(null, 'doctor', instruct);
  const acknowledge = { action: 'acknowledge', id, revision: 1 } as const;
  const acknowledged = apply(issued, 'patient', acknowledge);
  const amended = apply(acknowledged, 'doctor', {
    action: 'amend',
    id,
    revision: 2,
    content: order('Drink less'),
  });

  it('is issued only by the doctor and acknowledged only by the patient', () => {
    expect(acknowledged.instruction).toMatchObject({
      status: 'acknowledged',
      ackAt: acknowledged.readAt,
    });
    expect(() => apply(null, 'patient', instruct)).toThrow(/role/);
    expect(() => apply(issued, 'doctor', acknowledge)).toThrow(/role/);
  });

  it('reopens, unread and at the end of the thread, when amended', () => {
    expect(amended).toMatchObject({ position: 3, readAt: null, body: 'Drink less' });
    expect(amended.instruction).toMatchObject({
      status: 'open',
      ackAt: null,
      createdAt: issued.sentAt,
    });
  });

  it('takes no acknowledgement of another revision', () => {
    expect(apply(amended, 'patient', acknowledge)).toBe(amended);
    expect(apply(amended, 'patient', { ...acknowledge, revision: 3 })).toBe(amended);
  });

  it('stays readable when withdrawn, and can no longer be acknowledged', () => {
    const withdrawn = apply(issued, 'doctor', { action: 'delete', id });
    expect(withdrawn.instruction).toMatchObject({
      title: 'Drink more',
      withdrawnAt: withdrawn.deletedAt,
    });
    expect(apply(withdrawn, 'patient', acknowledge)).toBe(withdrawn);
  });

  it('carries a date only as a test order', () => {
    const dated = { title: 'Blood test', testDate: '2027-01-11' };
    expect(instructionContentSchema.safeParse({ ...dated, type: 'test_order' }).success).toBe(true);
    expect(instructionContentSchema.safeParse({ ...dated, type: 'general' }).success).toBe(false);
  });
});
