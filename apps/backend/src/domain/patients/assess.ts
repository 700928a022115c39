import { isDeepStrictEqual } from 'node:util';
import {
  adherenceWindow,
  byLevel,
  checkDoseChanges,
  checkDoses,
  checkReadings,
  checkSilence,
  checkStoppedDrugs,
  DOSE_CHANGE_DUE_MS,
  findingsOf,
  HOUR_MS,
  medicationStatusOn,
  READING_KINDS,
  SILENT_AFTER_MS,
  toInstant,
  type Flag,
  type FlagEntry,
  type Instant,
  type PatientContext,
  type PatientSummary,
  type PatientTime,
} from '@glomera/shared';
import { advanceFlags } from './advance-flags';
import type { Alert } from './alert-mails';
import {
  RANKS,
  SOURCE_KINDS,
  type Assessment,
  type Facts,
  type Memory,
  type Subject,
} from './assessment';
import { getFlaggedIds } from './rule-selection';

const REMIND_AFTER_MS = HOUR_MS;
const NO_MEMORY: Memory = { flags: [], raised: {}, criticalDrugs: [], reminded: [] };

function trackCriticalDrugs(
  known: Memory['criticalDrugs'],
  { medication }: Facts,
  { now, today }: PatientTime,
): Memory['criticalDrugs'] {
  const current = medication
    .filter((drug) => drug.critical && medicationStatusOn(drug, today) !== 'ended')
    .map(({ id, name }) => ({ id, name }));
  const gone = known.filter(({ id }) => !medication.some((drug) => drug.id === id));
  return [...current, ...gone.map((drug) => ({ deletedAt: toInstant(now), ...drug }))];
}

function overdueUnread({ instructions }: Facts, now: number): string[] {
  return instructions
    .filter(({ isRead, status }) => !isRead && status === 'open')
    .filter(({ revisedAt }) => now - Date.parse(revisedAt) >= REMIND_AFTER_MS)
    .map(({ id, revision }) => `${id} ${revision}`);
}

/** It ends with the patient's day. */
export function weekOf({ today, timeZone }: PatientTime): Assessment['week'] {
  return adherenceWindow(7, today, timeZone);
}

function nextChange(subject: Subject, facts: Facts, dayEnd: Instant, now: number): Instant {
  const moments = [
    Date.parse(dayEnd),
    Date.parse(subject.lastHeardAt) + SILENT_AFTER_MS,
    ...facts.instructions.flatMap(({ revisedAt }) =>
      [REMIND_AFTER_MS, DOSE_CHANGE_DUE_MS].map((delay) => Date.parse(revisedAt) + delay),
    ),
  ];
  return toInstant(Math.min(...moments.filter((moment) => moment > now)));
}

function findCriticalMarkToday(
  { latestWellbeing }: Facts,
  context: PatientContext,
): FlagEntry | undefined {
  const { today } = context;
  if (latestWellbeing?.day !== today || latestWellbeing.level !== 'critical') return undefined;
  const [finding] = findingsOf(checkReadings('wellbeing', [latestWellbeing], context), today);
  return finding && { ...finding, fate: null };
}

/** The newest of its most serious entries, among those that still stand if any does. */
function leadingEntry({ entries }: Flag): FlagEntry[] {
  const standing = entries.filter(({ fate }) => !fate);
  return [...(standing.length > 0 ? standing : entries)].sort(byLevel).slice(0, 1);
}

function getLatestFigures(facts: Facts): Pick<PatientSummary, 'wellbeing' | 'egfr' | 'week'> {
  const { latestWellbeing: mark, latestEgfr: result } = facts;
  return {
    wellbeing: mark ? { day: mark.day, level: mark.level } : null,
    egfr: result ? { egfr: result.egfr, stage: result.stage, sampleDate: result.sampleDate } : null,
    week: facts.week,
  };
}

/** Runs the rules over `facts` and merges the result into the subject's flags. Idempotent. */
export function assess(subject: Subject, facts: Facts, time: PatientTime): Assessment {
  const { patientId, linkId, doctorId, displayName, transplantDate } = subject;
  const { now, today, timeZone } = time;
  const before = subject.memory ?? NO_MEMORY;
  const context = { ...time, transplantDate, targets: facts.targets };
  const criticalDrugs = trackCriticalDrugs(before.criticalDrugs, facts, time);
  const deleted = criticalDrugs.flatMap(({ deletedAt, ...drug }) =>
    deletedAt ? { ...drug, deletedAt } : [],
  );
  const checks = [
    ...READING_KINDS.flatMap((kind) => checkReadings(kind, facts[kind] ?? [], context)),
    ...checkDoses(facts.dose ?? [], now),
    ...checkStoppedDrugs(facts.medication, deleted, time),
    ...checkDoseChanges(facts.instructions, facts.medication, time),
    ...checkSilence(subject.lastHeardAt, time),
  ];
  const skippedKinds = SOURCE_KINDS.filter((kind) => facts[kind] === null);
  const { flags, raised, hasAlert } = advanceFlags(before, { checks, skippedKinds }, time);

  const reminded = overdueUnread(facts, now);
  const alerts: Alert[] = [];
  if (hasAlert) alerts.push({ userId: doctorId, about: 'urgentFlag' });
  if (reminded.some((unread) => !before.reminded.includes(unread)))
    alerts.push({ userId: patientId, about: 'unreadInstruction' });

  const critical = findCriticalMarkToday(facts, context);
  const others = flags.filter(({ kind }) => kind !== critical?.kind).flatMap(leadingEntry);
  const concerns = critical ? [critical, ...others] : others;
  const level = (critical ?? flags[0])?.level ?? null;
  const summary = {
    patientId,
    linkId,
    displayName,
    timeZone,
    today,
    level,
    concerns,
    ...getLatestFigures(facts),
  };
  const memory = { flags, raised, criticalDrugs, reminded };
  const week = weekOf(time);
  return {
    subject,
    memory: isDeepStrictEqual(memory, subject.memory) ? null : memory,
    summary,
    rank: RANKS[critical ? 'criticalToday' : (level ?? 'none')],
    raisedAt:
      flags
        .flatMap((flag) => (flag.level === level ? flag.raisedAt : []))
        .sort()
        .at(-1) ?? null,
    validUntil: nextChange(subject, facts, week.to, now),
    nextDueAt: facts.nextDueAt,
    week,
    evidence: facts.dose && [
      ...new Set([...facts.dose.map(({ id }) => id), ...getFlaggedIds(flags, 'dose')]),
    ],
    alerts,
    isNews: !isDeepStrictEqual([summary, flags], [subject.summary, before.flags]),
  };
}
