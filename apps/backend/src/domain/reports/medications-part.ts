import {
  adherencePercent,
  amountsOn,
  DOSE_OUTCOMES,
  doseText,
  medicationFormText,
  medicationStatusOn,
  regimenText,
  sumDoseCounts,
  totalDoses,
  type DoseCounts,
  type DoseEvent,
  type Medication,
} from '@glomera/shared';
import { present } from '../present';
import { type Cell, type ReportContext, type Section, type Tile } from './report';

function percentText(counts: DoseCounts | undefined, { format }: ReportContext): string | null {
  const percent = counts ? adherencePercent(counts) : null;
  return percent === null ? null : format.percent(percent);
}

function regimenCell(medication: Medication, context: ReportContext): Cell {
  const { today, locale, format } = context;
  const words = context.words.medications;
  const { startDate, endDate, steps, doseUnit } = medication;
  const status = medicationStatusOn(medication, today);
  const regimen = present(
    regimenText(medication, endDate && endDate < today ? endDate : today, locale),
    medicationFormText(medication.form, locale),
  ).join(' · ');
  const until = endDate && `${words.until} ${format.day(endDate)}`;
  if (status !== 'active') {
    const tone = status === 'paused' && medication.critical ? 'watch' : 'neutral';
    return {
      text: words.status[status],
      strong: true,
      tone,
      note: present(regimen, until).join(' · '),
    };
  }
  const step = steps.find(({ from }) => from > today)?.from;
  const amounts = step ? amountsOn(medication, step).map(({ amount }) => amount) : [];
  const plans = present(
    startDate > today && `${words.from} ${format.day(startDate)}`,
    step && `${doseText(amounts, doseUnit, locale)} ${words.from} ${format.day(step)}`,
    until,
  );
  return { text: regimen, note: plans.join(' · ') };
}

function deletedCell(dose: DoseEvent, { words, format, locale }: ReportContext): Cell {
  const { status, lastDose } = words.medications;
  return {
    text: status.deleted,
    strong: true,
    tone: dose.critical ? 'watch' : 'neutral',
    note: `${doseText(dose.doseAmount, dose.doseUnit, locale)} · ${lastDose} ${format.day(dose.day)}`,
  };
}

/** What is taken or paused now, and what has ended or was deleted but fell due in the period. */
export function medicationSection(context: ReportContext): Section {
  const { medications, lastDoses, doseCounts, lastSyncAt, today, format } = context;
  const words = context.words.medications;
  const percentOf = (id: string): string | null => percentText(doseCounts.get(id), context);

  function row(id: string, drug: { name: string; critical: boolean }, regimen: Cell): Cell[] {
    const percent = percentOf(id);

    return [
      { text: drug.name, strong: true, note: drug.critical ? words.critical : '' },
      regimen,
      ...DOSE_OUTCOMES.map((status) => percent && String(doseCounts.get(id)?.[status])),
      percent && { text: percent, strong: true },
    ];
  }

  const kept = new Set(medications.map(({ id }) => id));
  const rows = [
    ...medications
      .filter((each) => medicationStatusOn(each, today) !== 'ended' || percentOf(each.id))
      .map((each) => row(each.id, each, regimenCell(each, context))),
    ...lastDoses
      .filter(({ medicationId }) => !kept.has(medicationId) && percentOf(medicationId))
      .map((dose) => row(dose.medicationId, dose, deletedCell(dose, context))),
  ];
  if (rows.length === 0) return { title: words.title, blocks: [], notes: [words.none] };

  const columns = [
    { title: words.name, width: 130 },
    { title: words.regimen, width: 164 },
    ...[...DOSE_OUTCOMES, 'adherence' as const].map((count) => ({
      title: words[count],
      width: count === 'taken' ? 44 : 58,
      align: 'right' as const,
    })),
  ];
  const synced =
    lastSyncAt && `${words.synced} ${format.day(lastSyncAt)}, ${format.time(lastSyncAt)}.`;
  return {
    title: words.title,
    blocks: [{ table: { columns, rows } }],
    notes: [present(words.rule, synced).join(' ')],
  };
}

export function adherenceTile(context: ReportContext): Tile {
  const { doseCounts, lastDoses, words } = context;
  const { tile: label, takenOf, ofCritical } = words.medications;
  const all = sumDoseCounts([...doseCounts.values()]);
  const value = percentText(all, context);
  if (!value) return { label, value, lines: [words.noneInPeriod] };

  const critical = lastDoses
    .filter((dose) => dose.critical)
    .flatMap(({ medicationId }) => doseCounts.get(medicationId) ?? []);
  const criticalShare = percentText(sumDoseCounts(critical), context);
  return {
    label,
    value,
    lines: present(
      takenOf(all.taken, totalDoses(all)),
      criticalShare && `${ofCritical}: ${criticalShare}`,
    ),
  };
}
