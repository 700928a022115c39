import { criticalFirst, doseText, type DoseEvent, type Locale } from '@glomera/shared';
import type { Reminder } from '../../domain/doses/plan-reminders';
import { translator } from '../../i18n/translator';
import type { LocalNotification } from '../../platform/notifications-port';

export interface Wording {
  locale: Locale;
  showsNames: boolean;
}

function doseLines({ doses, waiting, kind }: Reminder, { locale, showsNames }: Wording): string[] {
  const t = translator(locale);
  const listed = (some: DoseEvent[]): string =>
    [...some]
      .sort(criticalFirst)
      .map((dose) => `${dose.name} ${doseText(dose.doseAmount, dose.doseUnit, locale)}`)
      .join(', ');
  const lines: string[] = [];

  // What must wait comes first, since a long text is cut on a locked screen.
  if (waiting.length > 0) {
    lines.push(
      showsNames
        ? t('reminders.alert.waitingNamed', { names: listed(waiting) })
        : t('reminders.alert.waiting', { count: waiting.length }),
    );
    if (kind === 'repeat') lines.push(t('reminders.alert.recordDraw'));
  }
  if (doses.length > 0) {
    lines.push(
      showsNames
        ? t('reminders.alert.dosesNamed', { names: listed(doses) })
        : t('reminders.alert.doses', { count: doses.length }),
    );
  }
  return lines;
}

export function notificationOf(reminder: Reminder, wording: Wording): LocalNotification {
  const t = translator(wording.locale);
  const { id, at, kind, doses, waiting } = reminder;
  const isNotice = kind === 'ending' || kind === 'ended';
  return {
    id,
    at,
    title: t(`reminders.alert.${waiting.length > 0 ? 'labDay' : kind}`),
    body: isNotice ? t('reminders.alert.openToRenew') : doseLines(reminder, wording).join(' '),
    doseIds: doses.map((dose) => dose.id).sort(),
  };
}
