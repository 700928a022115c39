const KIB = 1024;
const MIB = 1024 * KIB;

export const LIMITS = {
  attachmentBytes: 15 * MIB,
  attachmentsPerLab: 10,
  fileNameCharacters: 255,
  valuesPerLab: 40,
  conclusionCharacters: 4000,
  jsonBodyBytes: MIB,
  socketFrameBytes: 64 * KIB,
  syncBatchRecords: 1000,
  pageItems: 1000,
  messageCharacters: 4000,
  activeMedications: 100,
  timesPerDay: 6,
  passwordMinCharacters: 10,
} as const;
