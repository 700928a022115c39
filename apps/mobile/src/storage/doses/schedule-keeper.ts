import {
  ApiError,
  LIMITS,
  localDay,
  medicationSchema,
  SECOND_MS,
  toInstant,
  type Clock,
  type DoseEvent,
  type Medication,
} from '@glomera/shared';
import { dosesAfter, planDoses, type ScheduleState } from '../../domain/doses/plan-doses';
import { changesToday, followPlan, type RemainingDose } from '../../domain/doses/remaining-today';
import type { RetryingTask } from '../../domain/retrying-task';
import { waitAtMost } from '../../domain/wait-at-most';
import type { Draft } from '../records/record-edit';
import type { RecordEditor } from '../records/record-store';
import { readScheduleState, seenDoses, type ScheduleSource } from './schedule-state';

const LONGEST_SYNC_WAIT_MS = 3 * SECOND_MS;

type MedicationDraft = Draft<'medication'>;
type ScheduleChange = { id: string; draft: MedicationDraft } | { zone: string };

/** Keeps the dose events in line with the medications, the zone and the lab days. */
export class ScheduleKeeper {
  constructor(
    private readonly account: ScheduleSource & { sync: RetryingTask },
    private readonly clock: Clock,
  ) {}

  /** Plans ahead, fills in what passed while the app was closed, and returns the result. */
  async refresh(mayWaitForSync = true): Promise<ScheduleState> {
    const refreshed = await this.account.records.edit(async (editor) => {
      const state = await this.read(editor);
      if (!state.hasRecentDoses) return state;
      const edits = planDoses(state);
      if (mayWaitForSync && edits.length > 0) {
        const known = new Set(state.doses.map(({ id }) => id));
        const nowAt = toInstant(state.now);
        const fillsGap = edits.some(
          ({ id, data }) => !known.has(id) && data && data.dueAt <= nowAt,
        );
        if (fillsGap || state.isMidPull) return null;
      }
      return this.write(editor, state, () => false, edits);
    });
    if (refreshed) return refreshed;
    // Another phone may have paused or answered these doses, so the server is asked first.
    await waitAtMost(LONGEST_SYNC_WAIT_MS, this.account.sync.run());
    return this.refresh(false);
  }

  /** What `refresh` would give, with nothing stored. */
  draft(): Promise<ScheduleState> {
    return this.account.records.edit(async (editor) => {
      const state = await this.read(editor);
      return { ...state, doses: dosesAfter(state.doses, planDoses(state)) };
    });
  }

  /** What a change would do to the rest of today. Empty if it would do nothing. */
  preview(change: ScheduleChange): Promise<RemainingDose[]> {
    return this.account.records.edit(async (editor) => {
      const state = await this.read(editor);
      const changed = 'zone' in change ? { ...state, ...change } : withDraft(state, change);
      const doses = dosesAfter(state.doses, planDoses(changed));
      const [, today = ''] = [state, changed].map(({ zone }) => localDay(state.now, zone)).sort();
      return changesToday(state.doses, doses, today, state.now);
    });
  }

  /** Writes a medication and its doses together. Null deletes it. */
  saveMedication(id: string, draft: MedicationDraft | null): Promise<void> {
    return this.account.records.edit((editor) => this.writeMedication(editor, id, draft));
  }

  /** Changes the copy that is stored at that moment, so it undoes nothing that a sync brought. */
  changeMedication(id: string, change: (stored: Medication) => MedicationDraft): Promise<void> {
    return this.account.records.edit(async (editor) => {
      const stored = await editor.get('medication', id);
      if (!stored) throw new ApiError('not_found');
      await this.writeMedication(editor, id, change(stored));
    });
  }

  async moveToZone(timeZone: string): Promise<void> {
    await this.account.profile.update({ timeZone });
    await this.confirmToday();
  }

  /** The patient has seen the rest of today as it now stands. */
  async confirmToday(): Promise<void> {
    await this.account.records.edit(async (editor) =>
      this.write(editor, await this.read(editor), () => true),
    );
  }

  private read(editor: RecordEditor): ReturnType<typeof readScheduleState> {
    return readScheduleState(this.account, editor, this.clock.now());
  }

  private async writeMedication(
    editor: RecordEditor,
    id: string,
    draft: MedicationDraft | null,
  ): Promise<void> {
    const before = await editor.list('medication');
    const others = before.filter((each) => each.status === 'active' && each.id !== id);
    if (draft?.status === 'active' && others.length >= LIMITS.activeMedications)
      throw new ApiError('too_many_medications');

    await editor.write([{ kind: 'medication', id, data: draft }]);
    const state = await this.read(editor);
    const medications = state.medications.filter((each) => each.id === id);
    const edits = planDoses({ ...state, medications });
    // Only a write that changes today is previewed. Any other must not confirm a remote change.
    const today = localDay(state.now, state.zone);
    const changes = changesToday(state.doses, dosesAfter(state.doses, edits), today, state.now);
    const isSeen = (dose: DoseEvent): boolean => changes.length > 0 && dose.medicationId === id;
    await this.write(editor, state, isSeen, edits);
  }

  private async write(
    editor: RecordEditor,
    state: ScheduleState,
    isSeen: (dose: DoseEvent) => boolean,
    edits = planDoses(state),
  ): Promise<ScheduleState> {
    await editor.write(edits);
    const doses = dosesAfter(state.doses, edits);
    const plan = { doses, day: localDay(state.now, state.zone), now: state.now };
    await seenDoses.updateIn(this.account.vault, editor.transaction, (known) =>
      followPlan(known, plan, isSeen),
    );
    return { ...state, doses };
  }
}

function withDraft(
  state: ScheduleState,
  { id, draft }: { id: string; draft: MedicationDraft },
): ScheduleState {
  const updatedAt = toInstant(state.now);
  const data = medicationSchema.parse({ ...draft, regimenUpdatedAt: updatedAt, regimenStarts: [] });
  return { ...state, medications: [{ ...data, id, updatedAt }] };
}
