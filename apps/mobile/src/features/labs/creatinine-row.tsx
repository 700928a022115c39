import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Row, RowGroup } from '../../ui/row';
import { useLastTwoResults } from '../egfr/use-results';

/** Creatinine is kept in the eGFR history, but a patient looks for it among the labs. */
export function CreatinineRow(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = useLastTwoResults().data?.[0];
  if (!latest) return null;
  return (
    <RowGroup>
      <Row
        icon={ChartLine}
        title={t('labs.creatinine')}
        detail={`${format.day(latest.sampleDate)} · ${t('egfr.name')}\u00a0${latest.egfr}`}
        onPress={() => router.push('/labs/egfr')}
      />
    </RowGroup>
  );
}
