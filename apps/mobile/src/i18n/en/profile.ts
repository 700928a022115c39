import { CLINICAL_WORDS } from '@glomera/shared';

export const profile = {
  sections: { personal: 'About you', care: 'Your care', settings: 'Settings' },
  displayName: {
    title: 'Name',
    label: 'First and last name',
    hint: 'Shown to the people you are linked with.',
  },
  birthDate: {
    title: 'Birth date',
    label: 'Day, month and year',
    hint: 'Used to work out your age.',
  },
  transplantDate: {
    title: 'Transplant date',
    label: 'Day, month and year',
    hint: 'New results are compared only with those since this day.',
  },
  allergies: {
    title: 'Allergies',
    label: 'Medicines or foods, and how you react',
    hint: 'Your doctor sees this beside your results.',
  },
  clinicPhone: {
    title: 'Clinic phone',
    label: 'Phone number',
    hint: 'Your patients are offered this number when they need help.',
  },
  sex: 'Sex',
  organ: 'Transplant',
  organs: {
    none: 'None',
    ...CLINICAL_WORDS.en.organs,
  },
  unit: 'Creatinine unit',
  unitHint: 'Choose the one that your lab prints.',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  emailAlerts: {
    title: 'Email alerts',
    patient: 'When an instruction stays unread for an hour',
    doctor: 'When a patient needs urgent attention',
  },
};
