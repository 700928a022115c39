import { LIMITS } from '@glomera/shared';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BLANK_LINE } from '../../domain/lab-form';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import { FieldRow } from '../../ui/form/form-card';
import { TextField } from '../../ui/form/text-field';
import { IconButton } from '../../ui/icon-button';
import type { LabForm } from './panel-fields';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The values of a test that has no form of its own. */
export function NamedValueFields({ form: { control } }: { form: LabForm }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'labs.editor' });
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <TextField
            control={control}
            name={`lines.${index}.name`}
            label={t('valueName')}
            trailing={
              <IconButton
                icon={Trash}
                label={t('removeValue', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
          <FieldRow>
            <TextField
              control={control}
              name={`lines.${index}.value`}
              label={t('value')}
              keyboardType="numbers-and-punctuation"
              {...AS_TYPED}
            />
            <TextField
              control={control}
              name={`lines.${index}.unit`}
              label={t('valueUnit')}
              {...AS_TYPED}
            />
          </FieldRow>
          <Divider />
        </Fragment>
      ))}
      {fields.length < LIMITS.valuesPerLab && (
        <Button
          variant="text"
          icon={Plus}
          label={t('addValue')}
          alignStart
          className="-my-2"
          onPress={() => append(BLANK_LINE)}
        />
      )}
    </>
  );
}
