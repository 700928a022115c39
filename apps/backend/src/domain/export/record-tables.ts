import {
  amountsOn,
  CLINICAL_WORDS,
  doseStatusAt,
  doseText,
  doseUnitText,
  LAB_NAMES,
  localDay,
  medicationFormText,
  medicationStatusOn,
  regimenText,
  vitalQuantities,
  type LabResult,
  type Medication,
  type RecordKind,
} from '@glomera/shared';
import { archivedFiles, flatMapBatches, type ExportSource } from './export-source';
import { table, type ExportTable } from './export-table';
import { exportWord } from './export-words';
import { labValues, type LabValue } from './lab-values';

function medicationTable({ records, patient, locale, now, timeText }: ExportSource): ExportTable {
  const today = localDay(now, patient.timeZone);
  const stepsText = (medication: Medication): string =>
    medication.steps
      .map(({ from }) => {
        const amounts = amountsOn(medication, from).map(({ amount }) => amount);
        return `${from}: ${doseText(amounts, medication.doseUnit, locale)}`;
      })
      .join(' · ');
  return table('medications', records('medication'), {
    medication: ({ name }) => name,
    form: ({ form }) => medicationFormText(form, locale),
    critical: ({ critical }) => critical,
    status: (medication) => exportWord(medicationStatusOn(medication, today), locale),
    regimen: (medication) => regimenText(medication, today, locale),
    taper: stepsText,
    start: ({ startDate }) => startDate,
    end: ({ endDate }) => endDate,
    supply: ({ supply, doseUnit }) => supply && doseText(supply.amount, doseUnit, locale),
    countedAt: ({ supply }) => timeText(supply?.countedAt),
    notes: ({ notes }) => notes,
  });
}

function doseTable({ records, locale, now, timeText }: ExportSource): ExportTable {
  return table('doses', records('dose'), {
    date: ({ day }) => day,
    medication: ({ name }) => name,
    dose: ({ doseAmount }) => doseAmount,
    unit: ({ doseUnit }) => doseUnitText(doseUnit, locale),
    critical: ({ critical }) => critical,
    status: (dose) => exportWord(doseStatusAt(dose, now), locale),
    dueAt: ({ dueAt }) => timeText(dueAt),
    actedAt: ({ actedAt }) => timeText(actedAt),
  });
}

function egfrTable({ records, locale }: ExportSource): ExportTable {
  return table('egfr', records('egfr'), {
    date: ({ sampleDate }) => sampleDate,
    egfr: ({ egfr }) => egfr,
    stage: ({ stage }) => stage,
    creatinine: ({ creatinine }) => creatinine,
    unit: ({ unit }) => LAB_NAMES[locale].unit[unit],
    age: ({ ageYears }) => ageYears,
    sex: ({ sex }) => CLINICAL_WORDS[locale].sexes[sex],
  });
}

function labTable(source: ExportSource): ExportTable {
  const { records, locale } = source;
  const rows = flatMapBatches(records('lab'), (lab): (Partial<LabValue> & { lab: LabResult })[] => {
    const values = labValues(lab, locale);
    return values.length > 0 ? values.map((value) => ({ lab, ...value })) : [{ lab }];
  });
  return table('labs', rows, {
    date: ({ lab }) => lab.takenAt,
    type: ({ lab }) => LAB_NAMES[locale].type[lab.type],
    title: ({ lab }) => lab.title,
    measure: ({ name }) => name,
    value: ({ result }) => (typeof result === 'number' ? result : null),
    notANumber: ({ result }) => (typeof result === 'string' ? result : null),
    unit: ({ unit }) => unit,
    asTyped: ({ typed }) => typed && (locale === 'ru' ? `«${typed}»` : `“${typed}”`),
    trough: ({ lab }) => lab.beforeMorningDose,
    conclusion: ({ lab }) => lab.conclusion,
    files: ({ lab }) =>
      archivedFiles(source, lab.attachmentIds)
        .map(({ path }) => path)
        .join(' '),
  });
}

function labDayTable({ records, timeText }: ExportSource): ExportTable {
  return table('planned-tests', records('labDay'), {
    date: ({ day }) => day,
    drawnAt: ({ drawnAt }) => timeText(drawnAt),
    cancelled: ({ cancelled }) => cancelled,
  });
}

function vitalTable({ records, locale }: ExportSource): ExportTable {
  const rows = flatMapBatches(records('vital'), (vital) =>
    vitalQuantities(vital).map((quantity) => ({ vital, ...quantity })),
  );
  return table('vitals', rows, {
    date: ({ vital }) => vital.day,
    time: ({ vital }) => vital.time,
    measure: ({ measure }) => LAB_NAMES[locale].measure[measure],
    value: ({ value }) => value,
    unit: ({ unit }) => LAB_NAMES[locale].unit[unit],
  });
}

function wellbeingTable({ records, locale, timeText }: ExportSource): ExportTable {
  return table('wellbeing', records('wellbeing'), {
    date: ({ day }) => day,
    wellbeing: ({ level }) => CLINICAL_WORDS[locale].wellbeing[level],
    criticalAt: ({ criticalAt }) => timeText(criticalAt),
  });
}

/** By kind, so that a new kind of record cannot be left out of the export. */
export const RECORD_TABLES: Record<RecordKind, (source: ExportSource) => ExportTable> = {
  medication: medicationTable,
  dose: doseTable,
  egfr: egfrTable,
  lab: labTable,
  labDay: labDayTable,
  vital: vitalTable,
  wellbeing: wellbeingTable,
};
