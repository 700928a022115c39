import { CLINICAL_WORDS } from '@glomera/shared';

export const wellbeing = {
  title: 'Well-being',
  question: 'How do you feel today?',
  level: CLINICAL_WORDS.en.wellbeing,
  critical: {
    advice: 'Contact your doctor or emergency services',
    noDoctor: 'You have no linked doctor, so no doctor has been told. Please call for help.',
    unsent: 'This mark has not been sent yet, so no doctor has been told. Please call for help.',
    sent: 'This mark has been sent. Do not wait for a reply if you need help now.',
    flagged:
      'This mark has been sent and is flagged for {{name}}. Do not wait for a reply if you need help now.',
  },
  contact: {
    call: 'Call the clinic',
    chat: 'Open chat',
    cannotCall: 'The call did not start. The clinic’s number is {{phone}}.',
  },
  calendar: {
    open: 'Well-being calendar',
    hint: 'Tap a day to add, change or delete its mark.',
    empty: 'No marks this month.',
    onceCritical: 'Marked Critical, then changed: {{days}}',
    delete: 'Delete the mark',
    deleted: 'Mark deleted',
  },
};
