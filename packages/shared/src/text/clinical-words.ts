import type { Locale } from '../api/profile';

const en = {
  sexes: { female: 'Female', male: 'Male' },
  stages: {
    G1: 'Normal or high',
    G2: 'Mildly decreased',
    G3a: 'Mildly to moderately decreased',
    G3b: 'Moderately to severely decreased',
    G4: 'Severely decreased',
    G5: 'In the range of kidney failure',
  },
  wellbeing: {
    excellent: 'Excellent',
    good: 'Good',
    normal: 'Normal',
    bad: 'Bad',
    critical: 'Critical',
  },
  organs: {
    kidney: 'Kidney',
    kidney_pancreas: 'Kidney and pancreas',
    liver: 'Liver',
    heart: 'Heart',
    lung: 'Lung',
    other: 'Another organ',
  },
  viewedAreas: {
    overview: 'overview',
    egfr: 'eGFR',
    medication: 'medications',
    dose: 'doses',
    wellbeing: 'well-being',
    lab: 'labs',
    labDay: 'planned tests',
    vital: 'vitals',
    attachment: 'files',
    report: 'visit report (PDF)',
  },
};

const ru: typeof en = {
  sexes: { female: 'Женский', male: 'Мужской' },
  stages: {
    G1: 'Нормальная или высокая',
    G2: 'Незначительно снижена',
    G3a: 'Умеренно снижена',
    G3b: 'Существенно снижена',
    G4: 'Резко снижена',
    G5: 'Критически снижена',
  },
  wellbeing: {
    excellent: 'Отлично',
    good: 'Хорошо',
    normal: 'Нормально',
    bad: 'Плохо',
    critical: 'Критично',
  },
  organs: {
    kidney: 'Почка',
    kidney_pancreas: 'Почка и поджелудочная железа',
    liver: 'Печень',
    heart: 'Сердце',
    lung: 'Лёгкое',
    other: 'Другой орган',
  },
  viewedAreas: {
    overview: 'обзор',
    egfr: 'СКФ',
    medication: 'лекарства',
    dose: 'приёмы',
    wellbeing: 'самочувствие',
    lab: 'анализы',
    labDay: 'запланированные анализы',
    vital: 'измерения',
    attachment: 'файлы',
    report: 'отчёт к визиту (PDF)',
  },
};

/** Part of the app's texts, kept here because the report and the export use them too. */
export const CLINICAL_WORDS: Record<Locale, typeof en> = { en, ru };
