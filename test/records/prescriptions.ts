import type { Locale, RecordInput } from '@glomera/shared';

type Prescription = Partial<RecordInput<'medication'>> & { names: Record<Locale, string> };

const twice = ['08:00', '20:00'];

/** A transplant recipient's drugs, the most usual first. */
export const PRESCRIPTIONS: Prescription[] = [
  {
    names: { en: 'Tacrolimus', ru: 'Такролимус' },
    form: 'capsule',
    critical: true,
    doseAmount: 3,
    times: twice,
    slots: [{ key: 'a' }, { key: 'b', amount: 2.5 }],
  },
  {
    names: { en: 'Mycophenolic acid', ru: 'Микофеноловая кислота' },
    critical: true,
    doseAmount: 360,
    times: twice,
  },
  { names: { en: 'Prednisolone', ru: 'Преднизолон' }, critical: true, doseAmount: 5 },
  {
    names: { en: 'Co-trimoxazole', ru: 'Ко-тримоксазол' },
    doseAmount: 480,
    scheduleType: 'weekdays',
    weekdays: [1, 3, 5],
    times: ['13:00'],
  },
  { names: { en: 'Amlodipine', ru: 'Амлодипин' }, doseAmount: 5, times: ['20:00'] },
  { names: { en: 'Omeprazole', ru: 'Омепразол' }, form: 'capsule', doseAmount: 20 },
  { names: { en: 'Valganciclovir', ru: 'Валганцикловир' }, doseAmount: 450, times: ['13:00'] },
  { names: { en: 'Bisoprolol', ru: 'Бисопролол' }, doseAmount: 2.5 },
  { names: { en: 'Atorvastatin', ru: 'Аторвастатин' }, doseAmount: 10, times: ['22:00'] },
  {
    names: { en: 'Sodium bicarbonate', ru: 'Натрия гидрокарбонат' },
    doseAmount: 500,
    times: ['08:00', '13:00', '20:00'],
  },
  { names: { en: 'Alfacalcidol', ru: 'Альфакальцидол' }, doseAmount: 0.25, doseUnit: 'mcg' },
  { names: { en: 'Magnesium', ru: 'Магний' }, doseAmount: 300, times: twice },
];
