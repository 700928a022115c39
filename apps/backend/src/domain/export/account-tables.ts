import { CLINICAL_WORDS } from '@glomera/shared';
import { archivedFiles, flatMapBatches, type ExportSource } from './export-source';
import { table, type ExportTable } from './export-table';
import { exportWord } from './export-words';
import { doseChangeText, messageText } from './message-text';

function profileTable({ patient, locale, timeText }: ExportSource): ExportTable {
  const { sexes, organs } = CLINICAL_WORDS[locale];
  return table('profile', [[patient]], {
    name: ({ displayName }) => displayName,
    email: ({ email }) => email,
    birthDate: ({ birthDate }) => birthDate,
    sex: ({ sex }) => sex && sexes[sex],
    transplant: ({ organ }) => organ && organs[organ],
    transplantDate: ({ transplantDate }) => transplantDate,
    allergies: ({ allergies }) => allergies,
    timeZone: ({ timeZone }) => timeZone,
    signedUp: ({ createdAt }) => timeText(createdAt),
  });
}

function targetTable({ targets }: ExportSource): ExportTable {
  return table('tacrolimus-targets', [targets], {
    start: ({ from }) => from,
    targetMin: ({ min }) => min,
    targetMax: ({ max }) => max,
  });
}

function messageTable(source: ExportSource): ExportTable {
  const { messages, locale, timeText } = source;
  const rows = flatMapBatches(messages(), (message) => (message.deletedAt ? [] : message));
  return table('messages', rows, {
    sentAt: ({ sentAt }) => timeText(sentAt),
    sender: ({ senderName }) => senderName,
    text: (message) => messageText(message, locale),
    files: ({ attachmentId }) => archivedFiles(source, [attachmentId])[0]?.path,
    readAt: ({ readAt }) => timeText(readAt),
    editedAt: ({ editedAt }) => timeText(editedAt),
  });
}

function instructionTable({ messages, locale, timeText }: ExportSource): ExportTable {
  const rows = flatMapBatches(messages('instruction'), ({ instruction }) => instruction ?? []);
  return table('instructions', rows, {
    sentAt: ({ createdAt }) => timeText(createdAt),
    doctor: ({ doctorName }) => doctorName,
    type: ({ type }) => exportWord(type, locale),
    title: ({ title }) => title,
    text: ({ body }) => body,
    dose_change: ({ doseChange }) => doseChange && doseChangeText(doseChange, locale),
    testDate: ({ testDate }) => testDate,
    editedAt: ({ createdAt, revisedAt }) => (revisedAt === createdAt ? null : timeText(revisedAt)),
    ackAt: ({ ackAt }) => timeText(ackAt),
    withdrawnAt: ({ withdrawnAt }) => timeText(withdrawnAt),
  });
}

function viewTable({ views, locale, timeText }: ExportSource): ExportTable {
  return table(
    'record-views',
    flatMapBatches(views(), ({ viewers }) => viewers),
    {
      firstView: ({ firstAt }) => timeText(firstAt),
      lastView: ({ lastAt }) => timeText(lastAt),
      doctor: ({ doctorName }) => doctorName,
      viewed: ({ areas }) =>
        areas
          .map((area) =>
            area === 'list'
              ? exportWord('listRow', locale)
              : CLINICAL_WORDS[locale].viewedAreas[area],
          )
          .join(', '),
    },
  );
}

function fileTable({ files, locale }: ExportSource): ExportTable {
  return table('files', [[...files.values()]], {
    path: ({ path }) => path ?? exportWord('notOnServer', locale),
    title: ({ name }) => name,
    size: ({ sizeBytes }) => sizeBytes,
  });
}

/** What is held beside the synced records. */
export const ACCOUNT_TABLES = [
  profileTable,
  targetTable,
  messageTable,
  instructionTable,
  viewTable,
  fileTable,
];
