import { describe, expect, it } from 'vitest';
import { resolveWrite } from './resolve-write';

const at = (hour) => `2027-01-07T${String(hour).padStart(2, '0')}:00:00.000Z`;
const record = (kind, hour, data) => ({ kind, id: 'x', updatedAt: at(hour), data });

function server() {
  let held = null;
  return {
    write(incoming, { hour = 23, from, revision = 1 } = {}) {
      const origin = from ? { writerId: from, revision } : null;
      const resolved = resolveWrite(held, incoming, origin, Date.parse(at(hour)));
      held = resolved.held;
      return resolved.outcome;
    },
    data: () => held.record.data,
  };
}

describe('any record', () => {
  it('goes to the later write, and to the server on a tie', () => {
    const { write, data } = server();
    expect(write(record('vital', 9, { value: 'first' }))).toBe('saved');
    expect(write(record('vital', 9, { value: 'tie' }))).toBe('superseded');
    expect(write(record('vital', 8, null))).toBe('superseded');
    expect(data()).toEqual({ value: 'first' });
    expect(write(record('vital', 10, null))).toBe('saved');
  });

  it('does not let a fast clock, or its repeat, beat a later edit', () => {
    const { write, data } = server();
    const fromTheFuture = record('vital', 22, { value: 'fast clock' });
    expect(write(fromTheFuture, { hour: 9, from: 'a' })).toBe('adjusted');
    write(record('vital', 10, { value: 'later' }), { hour: 10, from: 'b' });
    write(fromTheFuture, { hour: 11, from: 'a' });
    expect(data()).toEqual({ value: 'later' });
  });

  it('keeps two edits of a fast clock that arrive in the same millisecond', () => {
    const { write, data } = server();
    write(record('vital', 21, { value: 'one' }), { hour: 9, from: 'a', revision: 1 });
    write(record('vital', 22, { value: 'two' }), { hour: 9, from: 'a', revision: 2 });
    expect(data()).toEqual({ value: 'two' });
  });
});

describe('a medication', () => {
  const medication = (hour, regimenHour, doseAmount, notes = null) =>
    record('medication', hour, {
      doseAmount,
      notes,
      supply: null,
      regimenUpdatedAt: at(regimenHour),
    });

  it('takes the note of a stale phone without its old dose', () => {
    const { write, data } = server();
    write(medication(9, 9, 1.5));
    expect(write(medication(10, 1, 2, 'with food'))).toBe('superseded');
    expect(data()).toMatchObject({ doseAmount: 1.5, notes: 'with food' });
  });

  it('takes a new dose that is older than the last note', () => {
    const { write, data } = server();
    write(medication(10, 1, 2, 'with food'));
    write(medication(9, 9, 1.5));
    expect(data()).toMatchObject({ doseAmount: 1.5, notes: 'with food' });
  });

  it('stays deleted when a stale phone edits its note', () => {
    const { write, data } = server();
    write(record('medication', 9, null));
    write(medication(10, 1, 2, 'with food'));
    expect(data()).toBeNull();
  });

  it('does not take an old dose again from a fast clock that never heard back', () => {
    const { write, data } = server();
    write(medication(20, 20, 2), { hour: 8, from: 'a', revision: 1 });
    write(medication(9, 9, 1.5), { hour: 9, from: 'b' });
    write(medication(22, 20, 2, 'with food'), { hour: 10, from: 'a', revision: 2 });
    expect(data()).toMatchObject({ doseAmount: 1.5, notes: 'with food' });
  });
});

describe('a dose', () => {
  const generated = (hour) => record('dose', hour, { status: 'pending', answeredAt: null });
  const answered = (hour, status) => record('dose', hour, { status, answeredAt: at(hour) });

  it.each([
    ['generating', generated(12)],
    ['clearing', record('dose', 12, null)],
  ])('keeps its answer over later %s, in either order', (_, scheduled) => {
    for (const writes of [
      [answered(8, 'taken'), scheduled],
      [scheduled, answered(8, 'taken')],
    ]) {
      const { write, data } = server();
      writes.forEach((each) => write(each));
      expect(data().status).toBe('taken');
    }
  });

  it('stays undone when the first answer arrives again', () => {
    const { write, data } = server();
    [answered(8, 'taken'), answered(9, 'pending'), answered(8, 'taken')].forEach((each) =>
      write(each),
    );
    expect(data().status).toBe('pending');
  });

  it('can be cleared after an undo that was never sent', () => {
    const { write, data } = server();
    write(answered(8, 'taken'));
    write({ ...record('dose', 10, null), undoneAt: at(9) });
    expect(data()).toBeNull();
  });
});

describe('a lab', () => {
  const lab = (hour, attachmentIds, removedAttachmentIds = [], conclusion = null) =>
    record('lab', hour, { attachmentIds, removedAttachmentIds, conclusion });

  it('keeps what either edit added and drops what either removed, in either order', () => {
    const edits = [lab(9, ['b', 'c'], ['a']), lab(10, ['a', 'b', 'd'], [], 'later')];
    for (const writes of [edits, [...edits].reverse()]) {
      const { write, data } = server();
      [lab(8, ['a', 'b']), ...writes].forEach((each) => write(each));
      expect(data()).toMatchObject({ attachmentIds: ['b', 'd', 'c'], conclusion: 'later' });
    }
  });

  it('calls an edit beaten only when more than its files differ', () => {
    const { write } = server();
    write(lab(10, ['a']));
    expect(write(lab(9, ['b']))).toBe('adjusted');
    expect(write(lab(9, ['c'], [], 'earlier'))).toBe('superseded');
  });
});

it('remembers a Critical mark that lost to a later one', () => {
  const { write, data } = server();
  write(record('wellbeing', 10, { level: 'good', criticalAt: null }));
  write(record('wellbeing', 9, { level: 'critical', criticalAt: null }));
  expect(data()).toEqual({ level: 'good', criticalAt: at(9) });
});
