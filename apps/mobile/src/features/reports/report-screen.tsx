import { REPORT_PERIODS, reportRoutes, type ReportPeriod } from '@glomera/shared';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, useLocale } from '../../i18n/locale';
import { useUser } from '../../session/app-context';
import { Field } from '../../ui/form/field';
import { FormCard } from '../../ui/form/form-card';
import { Segmented } from '../../ui/segmented';
import { useDayCountOptions } from '../../ui/use-day-count-options';
import { TopicCard } from '../privacy/topic-card';
import { DownloadScreen } from './download-screen';

/** Of the patient in the address, or else of the user. */
export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { patientId = user.id } = useLocalSearchParams<{ patientId?: string }>();
  const [locale, setLocale] = useState(useLocale());
  const [days, setDays] = useState<ReportPeriod>(90);
  const periodOptions = useDayCountOptions(REPORT_PERIODS);
  return (
    <DownloadScreen
      file="report"
      route={reportRoutes.visitReport}
      input={{ params: { patientId }, query: { locale, days } }}
    >
      <TopicCard
        raised
        icon={FileText}
        title={t('reports.report.heading')}
        text={t('reports.report.about')}
      />
      <FormCard>
        <Field label={t('reports.report.period')} hint={t('reports.report.periodHint')}>
          <Segmented
            label={t('reports.report.period')}
            options={periodOptions}
            value={days}
            onChange={setDays}
          />
        </Field>
        <Field label={t('reports.report.language')}>
          <Segmented
            label={t('reports.report.language')}
            options={LANGUAGES}
            value={locale}
            onChange={setLocale}
          />
        </Field>
      </FormCard>
    </DownloadScreen>
  );
}
