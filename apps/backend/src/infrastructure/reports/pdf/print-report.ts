import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import type { Report, Section } from '../../../domain/reports/report';
import { chart } from './chart';
import { dayStrip } from './day-strip';
import { details, masthead, tiles } from './masthead';
import {
  gap,
  rule,
  sideBySide,
  SMALL,
  stack,
  text,
  widthOf,
  type Piece,
  type Sheet,
} from './sheet';
import { tableRows } from './table';

/** On A4, in points. */
const BODY = { left: 40, width: 515, top: 36, bottom: 786 };
const CHART = { left: BODY.left, width: 290 };
const BESIDE_CHART = { left: 344, width: 211 };
const TITLE = { size: 11.5, strong: true, color: 'brand' } as const;
const FOOTER = { top: 796, nameWidth: 360 };

function* blockPieces(sheet: Sheet, { blocks }: Section, { format }: Report): Generator<Piece> {
  for (const block of blocks) {
    if ('strip' in block) yield dayStrip(sheet, block.strip, BODY);
    else if (!block.chart) yield* tableRows(sheet, block.table, BODY);
    else {
      const table = stack(...tableRows(sheet, block.table, BESIDE_CHART));
      yield sideBySide([chart(sheet, block.chart, CHART, format), table]);
    }
  }
}

/** The title stays with the first piece, and the notes with the last. */
function* sectionPieces(sheet: Sheet, section: Section, report: Report): Generator<Piece> {
  const title = text(sheet, section.title, BODY, TITLE);
  const indent = widthOf(sheet, section.title, TITLE) + 8;
  const rest = { left: BODY.left + indent, width: BODY.width - indent };
  const aside = stack(text(sheet, section.aside ?? '', rest, SMALL), gap(1));
  const opening = stack(gap(14), sideBySide([title, aside], 'bottom'), gap(4));
  let held: Piece | undefined;
  for (const piece of blockPieces(sheet, section, report)) {
    if (held) yield held;
    held = held ? piece : stack(opening, piece);
  }
  const style = held ? SMALL : { ...SMALL, size: 9 };
  const notes = section.notes.flatMap((note) => [gap(3), text(sheet, note, BODY, style)]);
  yield { ...stack(held ?? opening, ...notes), heading: held?.heading };
}

function* piecesOf(sheet: Sheet, report: Report): Generator<Piece> {
  yield masthead(sheet, report, BODY);
  yield details(sheet, report.details, BODY);
  yield stack(gap(12), tiles(sheet, report.tiles, BODY));
  for (const section of report.sections) yield* sectionPieces(sheet, section, report);
}

function footer(sheet: Sheet, report: Report, pageLabel: string): Piece {
  const nameColumn = { left: BODY.left, width: FOOTER.nameWidth };
  const name = text(sheet, report.patientName, nameColumn, {
    ...SMALL,
    strong: true,
    mostLines: 1,
  });
  const page = text(sheet, pageLabel, BODY, { ...SMALL, align: 'right' });
  const disclaimer = text(sheet, report.disclaimer, BODY, SMALL);
  return stack(rule(sheet, BODY), gap(4), sideBySide([name, page]), gap(1), disclaimer);
}

/** Gives way to other requests after every row, chart and page. */
export async function printReport(report: Report): Promise<Buffer> {
  const sheet = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    font: '',
    lang: report.locale,
    displayTitle: true,
    info: {
      Title: `${report.title} · ${report.patientName}`,
      Creator: report.appName,
      CreationDate: report.madeAt,
    },
  });

  let top = BODY.top;
  for (let piece of piecesOf(sheet, report)) {
    if (top + piece.height > BODY.bottom) {
      sheet.addPage();
      top = BODY.top;
      if (piece.heading) piece = stack(piece.heading, piece);
    }
    piece.draw(top);
    top += piece.height;
    await setImmediate();
  }

  const pages = sheet.bufferedPageRange().count;
  for (let page = 0; page < pages; page++) {
    sheet.switchToPage(page);
    footer(sheet, report, report.pageLabel(page + 1, pages)).draw(FOOTER.top);
    await setImmediate();
  }
  sheet.end();
  return buffer(sheet);
}
