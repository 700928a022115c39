import { reportRoutes, USUAL_DECIMAL_MARK } from '@glomera/shared';
import Hospital from 'lucide-react-native/icons/hospital';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/locale';
import { Field } from '../../ui/form/field';
import { FormCard } from '../../ui/form/form-card';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { DownloadScreen } from './download-screen';

const CONTENTS = [
  { name: 'tables', icon: Table },
  { name: 'chat', icon: MessageCircle },
  { name: 'files', icon: Images },
  { name: 'fhir', icon: Hospital },
] as const;

const DECIMAL_MARKS = [
  { value: 'point', label: '1.5' },
  { value: 'comma', label: '1,5' },
] as const;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [decimalMark, setDecimalMark] = useState(USUAL_DECIMAL_MARK[locale]);
  return (
    <DownloadScreen
      file="export"
      route={reportRoutes.fullExport}
      input={{ query: { locale, decimalMark } }}
    >
      <Section title={t('reports.export.heading')}>
        <RowGroup>
          {CONTENTS.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`reports.export.${name}.title`)}
              detail={t(`reports.export.${name}.detail`)}
            />
          ))}
        </RowGroup>
      </Section>
      <FormCard>
        <Field label={t('reports.export.numbers')} hint={t('reports.export.numbersHint')}>
          <Segmented
            label={t('reports.export.numbers')}
            options={DECIMAL_MARKS}
            value={decimalMark}
            onChange={setDecimalMark}
          />
        </Field>
      </FormCard>
    </DownloadScreen>
  );
}
