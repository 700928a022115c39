import { labLines, timingOf, type LabLine, type LabResult } from '@glomera/shared';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Section } from '../../ui/section';
import { DASH, Text } from '../../ui/text';
import { FileGrid } from '../files/file-grid';

/** A result's cards, for the patient and the doctor alike. */
export function LabDetail({ lab }: { lab: LabResult }): ReactNode {
  const { t } = useTranslation();
  const lines = labLines(lab, useLocale());
  const { conclusion, attachmentIds } = lab;
  return (
    <>
      {lines.length > 0 && (
        <Card raised className="gap-3">
          {lines.map((line, index) => (
            <Fragment key={line.name}>
              {index > 0 && <Divider />}
              <ValueLine {...line} />
            </Fragment>
          ))}
          {lab.type === 'tacrolimus' && (
            <>
              <Divider />
              <Text variant="detail">{t(`labs.drawn.${timingOf(lab)}`)}</Text>
            </>
          )}
        </Card>
      )}
      {!!conclusion && (
        <Section title={t('labs.conclusion')}>
          <Card raised={lines.length === 0}>
            <Text selectable>{conclusion}</Text>
          </Card>
        </Section>
      )}
      {attachmentIds.length > 0 && (
        <Section title={t('files.title')} count={attachmentIds.length}>
          <Card>
            <FileGrid ids={attachmentIds} />
          </Card>
        </Section>
      )}
    </>
  );
}

/** Beyond this a value is a phrase, which large figures would break up. */
const LONGEST_FIGURE = 8;

function ValueLine({ name, value, unit, wording }: LabLine): ReactNode {
  const { t } = useTranslation();
  const shown = value ?? DASH;
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="max-w-full">
        <Text>{name}</Text>
        {!!wording && <Text variant="caption">{t('labs.asTyped', { wording })}</Text>}
      </View>
      <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
        <Text
          variant={shown.length > LONGEST_FIGURE ? 'strong' : 'value'}
          color={value === null ? 'muted' : 'ink'}
          className="max-w-full"
        >
          {shown}
        </Text>
        {!!unit && <Text variant="detail">{unit}</Text>}
      </View>
    </View>
  );
}
