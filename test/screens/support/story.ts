import { toInstant, type Locale, type ProfilePatch } from '@glomera/shared';
import type { TestUser } from '../../../apps/backend/test/harness/test-user';
import { ZONE, type Clinic } from '../../e2e/support/clinic';
import { storeHistory, type HistoryOptions } from '../../records/patient-history';

type History = Partial<HistoryOptions>;

/** Invented people with believable records, in one language. */
export class Story {
  constructor(
    private readonly clinic: Clinic,
    readonly language: Locale,
  ) {}

  /** What someone would type, in the story's language. */
  words = (english: string, russian: string) => (this.language === 'en' ? english : russian);

  doctor(profile: ProfilePatch = {}) {
    return this.clinic.doctor({
      displayName: this.words('Irina Orlova', 'Ирина Орлова'),
      clinicPhone: '+1 202 555 0142',
      creatinineUnit: 'umol',
      locale: this.language,
      ...profile,
    });
  }

  /** A patient with no records. */
  patient(profile: ProfilePatch = {}) {
    return this.clinic.patient({
      displayName: this.words('Anna Lebedeva', 'Анна Лебедева'),
      birthDate: '1974-06-12',
      sex: 'female',
      organ: 'kidney',
      transplantDate: '2021-08-19',
      allergies: this.words('Penicillin (rash)', 'Пенициллин (сыпь)'),
      creatinineUnit: 'umol',
      locale: this.language,
      ...profile,
    });
  }

  /** Gives the patient's medications, tacrolimus first. */
  addHistory(patient: TestUser, history: History = {}) {
    const now = toInstant(this.clinic.now());
    return storeHistory(patient, { now, zone: ZONE, locale: this.language, ...history });
  }

  /** A transplant recipient with some months of records, and her linked doctor. */
  async recipient(history: History = {}) {
    const [patient, doctor] = await Promise.all([this.patient(), this.doctor()]);
    const medications = await this.addHistory(patient, history);
    return { patient, doctor, medications, linkId: await this.clinic.link(patient, doctor) };
  }
}
