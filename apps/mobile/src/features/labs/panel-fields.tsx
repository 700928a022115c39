import {
  LAB_PANELS,
  type LabType,
  type LabWord,
  type Measure,
  type RecordData,
} from '@glomera/shared';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LabFields } from '../../domain/lab-form';
import { Chip } from '../../ui/chips';
import { MeasureField } from './measure-field';

export type LabForm = UseFormReturn<LabFields, unknown, RecordData<'lab'>>;

/** The words that sheets print most, one tap away. */
const COMMON_WORDS: Partial<Record<Measure, LabWord[]>> = {
  protein: ['negative', 'trace'],
  leukocytes: ['negative', 'few'],
  erythrocytes: ['negative', 'few'],
};

export function PanelFields({ form, type }: { form: LabForm; type: LabType }): ReactNode {
  const { t } = useTranslation();
  const hints: Partial<Record<Measure, string>> = {
    wbc: t('labs.editor.sameAsThousands'),
    platelets: t('labs.editor.sameAsThousands'),
  };
  return Object.values(LAB_PANELS[type]).map((measure, index) => {
    const name = `lines.${index}.value` as const;
    const words = COMMON_WORDS[measure]?.map((word) => t(`labs.word.${word}`));
    return (
      <View key={measure} className="gap-0.5">
        <MeasureField
          form={form}
          measure={measure}
          name={name}
          unitName={`lines.${index}.unit`}
          hint={hints[measure]}
        />
        {words && (
          <View className="flex-row flex-wrap gap-x-2">
            {words.map((word) => (
              <Chip
                key={word}
                label={word}
                aria-label={`${t(`labs.measure.${measure}`)}: ${word}`}
                onPress={() =>
                  form.setValue(name, word, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </View>
        )}
      </View>
    );
  });
}
