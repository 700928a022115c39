import { ageOn, CLINICAL_WORDS, createPlainFormat } from '@glomera/shared';
import { egfrSection, egfrTile } from './egfr-part';
import { labSections } from './labs-part';
import { adherenceTile, medicationSection } from './medications-part';
import { present } from '../present';
import { type Reader, type Report, type ReportContext, type ReportFacts } from './report';
import { REPORT_WORDS } from './report-words';
import { followsTacrolimus, tacrolimusSection, tacrolimusTile } from './tacrolimus-part';
import { vitalSection } from './vitals-part';
import { wellbeingSection, wellbeingTile } from './wellbeing-part';

function detailsOf(context: ReportContext): Report['details'] {
  const { patient, doctorName, today, locale, words, format } = context;
  const { birthDate, sex, organ, transplantDate, allergies } = patient;
  const { sexes, organs } = CLINICAL_WORDS[locale];
  const born = birthDate && `${format.day(birthDate)}, ${words.age(ageOn(birthDate, today))}`;
  const transplant = present(organ && organs[organ], transplantDate && format.day(transplantDate));
  return present(
    born && { label: words.born, text: born },
    sex && { label: words.sex, text: sexes[sex] },
    transplant.length > 0 && { label: words.transplant, text: transplant.join(', ') },
    doctorName && { label: words.doctor, text: doctorName },
    // Always shown, so that a blank is not read as "none".
    { label: words.allergies, text: allergies || words.notEntered },
  );
}

export function composeReport(facts: ReportFacts, { locale, creatinineUnit }: Reader): Report {
  const { patient, from, today, now } = facts;
  const words = REPORT_WORDS[locale];
  const format = createPlainFormat(locale, patient.timeZone);
  const context = { ...facts, locale, creatinineUnit, words, format };
  const hasTacrolimus = followsTacrolimus(context);
  return {
    locale,
    format,
    madeAt: new Date(now),
    appName: words.appName,
    title: words.title,
    period: `${format.day(from)} – ${format.day(today)}`,
    patientName: patient.displayName,
    details: detailsOf(context),
    tiles: present(
      egfrTile(context),
      hasTacrolimus && tacrolimusTile(context),
      adherenceTile(context),
      wellbeingTile(context),
    ),
    sections: present(
      medicationSection(context),
      egfrSection(context),
      hasTacrolimus && tacrolimusSection(context),
      ...labSections(context),
      vitalSection(context),
      wellbeingSection(context),
    ),
    disclaimer: words.disclaimer,
    pageLabel: (page, pages) =>
      `${format.day(now)}, ${format.time(now)} · ${words.page(page, pages)}`,
  };
}
