import {
  groupBy,
  localDay,
  type AuditArea,
  type Group,
  type ViewDay,
  type Viewer,
} from '@glomera/shared';

/** A run of one doctor's reads of one area, within one day. */
export interface Reads extends Omit<Viewer, 'areas'> {
  doctorId: string | null;
  area: AuditArea;
}

function toViewer(reads: Group<Reads>): Viewer {
  const opened = reads.filter(({ area }) => area !== 'list');
  const timed = opened.length > 0 ? opened : reads;
  return {
    doctorName: reads[0].doctorName,
    areas: [...new Set(reads.map(({ area }) => area))],
    firstAt: (opened[0] ?? reads[0]).firstAt,
    lastAt: timed.map(({ lastAt }) => lastAt).reduce((one, other) => (one > other ? one : other)),
  };
}

/** Takes reads oldest first, and gives a line per doctor and day, newest first. */
export function toViewDays(reads: Reads[], timeZone: string): ViewDay[] {
  return [...groupBy(reads, ({ firstAt }) => localDay(firstAt, timeZone))]
    .map(([day, ofDay]) => ({
      day,
      viewers: [...groupBy(ofDay, ({ doctorId }) => doctorId).values()].map(toViewer).reverse(),
    }))
    .reverse();
}
