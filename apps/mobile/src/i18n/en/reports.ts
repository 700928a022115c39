export const reports = {
  unsent: 'Changes that have not been sent yet may be missing from the file.',
  unprotected: 'Anyone who gets this file can read it. Share it only with people you trust.',
  report: {
    title: 'Visit report',
    heading: 'A summary to print or send',
    about:
      'Medications and adherence, eGFR and tacrolimus charts, recent labs, vitals and well-being. It usually takes two pages.',
    period: 'Period',
    periodHint: 'Today is included. The charts show up to a year.',
    language: 'Language of the report',
    action: 'Get the PDF',
  },
  export: {
    title: 'Export my data',
    heading: 'In the archive',
    tables: { title: 'Tables for Excel', detail: 'Every dose, result, reading and mark' },
    chat: { title: 'Chat', detail: 'Your messages and your doctors’ instructions' },
    files: { title: 'Your files', detail: 'The photos and PDFs that you added' },
    fhir: { title: 'A file for another clinic', detail: 'In FHIR, the medical standard' },
    numbers: 'Decimal format on your computer',
    numbersHint: 'If Excel puts a whole row in one cell, choose the other.',
    action: 'Get the archive',
  },
};
