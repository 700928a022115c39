import type {
  ChartData,
  Day,
  DoseCounts,
  DoseEvent,
  EgfrResult,
  Instant,
  LabResult,
  Locale,
  Medication,
  PlainFormat,
  TacrolimusTarget,
  Tone,
  User,
  Vital,
  WellbeingEntry,
  WellbeingLevel,
} from '@glomera/shared';
import type { ReportWords } from './report-words';

/** Charts look this far back whatever the period, since a month may hold one result. */
export const CHART_DAYS = 365;
export const ROWS_BESIDE_CHART = 6;

/** What a report is made from. Lists run oldest first. */
export interface ReportFacts {
  patient: User;
  doctorName: string | null;
  lastSyncAt: Instant | null;
  now: number;
  /** The period, both days included. */
  from: Day;
  today: Day;
  medications: Medication[];
  /** The period's, by medication id. */
  doseCounts: Map<string, DoseCounts>;
  /** The last dose of each medication, which is all that is left of a deleted one. */
  lastDoses: DoseEvent[];
  vitals: Vital[];
  wellbeing: WellbeingEntry[];
  /** These three cover `CHART_DAYS`. */
  egfr: EgfrResult[];
  labs: LabResult[];
  tacrolimusDoses: Pick<DoseEvent, 'day' | 'doseAmount' | 'doseUnit'>[];
  targets: TacrolimusTarget[];
}

export type Reader = Pick<User, 'locale' | 'creatinineUnit'>;

export interface ReportContext extends ReportFacts, Reader {
  words: ReportWords;
  format: PlainFormat;
}

export interface RichCell {
  text: string;
  strong?: boolean;
  tone?: Tone;
  /** In small print below. */
  note?: string;
}

/** Null is missing data, shown as a grey dash. */
export type Cell = string | RichCell | null;

export interface Table {
  /** Widths are relative to each other. */
  columns: { title: string; width: number; align?: 'right' }[];
  rows: Cell[][];
}

export interface Tile {
  label: string;
  value: string | null;
  unit?: string;
  tone?: Tone;
  lines: string[];
}

export interface DayStrip {
  /** One for each day of the period. */
  levels: (WellbeingLevel | undefined)[];
  ticks: { index: number; label: string }[];
  /** Best first. */
  scale: { level: WellbeingLevel; label: string; total: string }[];
}

export interface Section {
  title: string;
  aside?: string;
  blocks: ({ table: Table; chart?: ChartData } | { strip: DayStrip })[];
  notes: string[];
}

/** A report's whole content, in its language, with nothing left to decide but the layout. */
export interface Report {
  locale: Locale;
  format: PlainFormat;
  madeAt: Date;
  appName: string;
  title: string;
  period: string;
  patientName: string;
  details: { label: string; text: string }[];
  tiles: Tile[];
  sections: Section[];
  disclaimer: string;
  pageLabel(page: number, pages: number): string;
}
