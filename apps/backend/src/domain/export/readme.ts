import { createPlainFormat } from '@glomera/shared';
import type { ExportSource } from './export-source';

const TEXTS = {
  en: (day: string, zone: string) => `Your data from Glomera, as of ${day}

Unpack the archive, then open a .csv file with Excel or another spreadsheet.

profile.csv: your profile
medications.csv: your medications and their schedules
doses.csv: every dose that was taken, skipped, missed or is planned
egfr.csv: creatinine and eGFR
labs.csv: lab results, a row for each value
planned-tests.csv: planned tacrolimus tests
tacrolimus-targets.csv: the targets that your doctors set
vitals.csv: blood pressure, pulse, temperature, weight and urine output
wellbeing.csv: your daily marks
messages.csv: your messages, and those of your present doctor
instructions.csv: your doctors’ instructions
record-views.csv: who viewed your record
files.csv and the files folder: photos and PDFs
fhir-bundle.json: your record in FHIR R4, for another clinic’s system

Times are in the zone ${zone}.
An apostrophe is put before text that a spreadsheet would take for a formula or a date.
Anyone who has these files can read them. Share them only with people you trust.
`,
  ru: (day: string, zone: string) => `Ваши данные из Гломеры на ${day}

Распакуйте архив и откройте нужный файл .csv в Excel или другой программе для таблиц.

profile.csv — ваш профиль
medications.csv — лекарства и расписание
doses.csv — все дозы: принятые, пропущенные, не принятые и запланированные
egfr.csv — креатинин и СКФ
labs.csv — анализы, по строке на каждый показатель
planned-tests.csv — запланированные анализы на такролимус
tacrolimus-targets.csv — целевые уровни, которые задали врачи
vitals.csv — давление, пульс, температура, вес и диурез
wellbeing.csv — отметки самочувствия
messages.csv — ваши сообщения и сообщения вашего нынешнего врача
instructions.csv — назначения врачей
record-views.csv — кто смотрел ваши данные
files.csv и папка files — фото и PDF
fhir-bundle.json — ваши данные в формате FHIR R4 для системы другой клиники

Время указано по часовому поясу ${zone}.
Перед текстом, который программа приняла бы за формулу или дату, стоит апостроф.
Эти файлы сможет прочитать любой, кто их получит. Делитесь ими только с теми, кому доверяете.
`,
};

export function readme({ patient: { timeZone }, locale, now }: ExportSource): string {
  return TEXTS[locale](createPlainFormat(locale, timeZone).dayLong(now), timeZone);
}
