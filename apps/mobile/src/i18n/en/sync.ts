export const sync = {
  offline: 'Offline · {{detail}}',
  showingSaved: 'showing saved data',
  unsent_one: '{{count}} change not sent yet',
  unsent_other: '{{count}} changes not sent yet',
  refused_one: '{{count}} change could not be sent',
  refused_other: '{{count}} changes could not be sent',
  overruled_one: '{{count}} edit was replaced by a newer one',
  overruled_other: '{{count}} edits were replaced by newer ones',
  overruledMessage:
    'This was also changed on another device, and the newer change was kept. Please check that it is right.',
  loadingHistory: 'Loading your history · {{percent}}',
  allSent: 'Everything is sent',
  explanation:
    'What you enter is saved on this phone at once, and is sent automatically when there is a connection. Nobody else sees it until then.',
  now: 'Sync now',
  discard: {
    title: 'Discard this change?',
    message: 'What you entered will be lost, and the record goes back to how it was.',
    action: 'Discard',
  },
  kinds: {
    egfr: 'eGFR',
    medication: 'Medication',
    dose: 'Dose',
    wellbeing: 'Well-being',
    lab: 'Lab result',
    labDay: 'Planned test',
    vital: 'Vitals',
  },
};
