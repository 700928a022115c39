import {
  collapseWhitespace,
  findDrug,
  medicationStatusOn,
  suggestDrugNames,
} from '@glomera/shared';
import { useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecords } from '../../../session/use-local-query';
import { Chip } from '../../../ui/chips';
import { useToday } from '../../../ui/clock';
import { TextField } from '../../../ui/form/text-field';
import { LiveText } from '../../../ui/live-text';
import type { FormPart } from './form-part';

function normalizeName(name: string): string {
  return collapseWhitespace(name).toLowerCase();
}

/** Suggests names, presets the critical flag, and points out a drug that is already listed. */
export function NameField({ form, id }: FormPart & { id: string }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'meds.editor' });
  const { control, getValues, setValue } = form;
  const name = useWatch({ control, name: 'name' });
  const today = useToday();
  const [isSuggesting, setSuggesting] = useState(false);
  const hasPreset = useRef(false);
  const drug = findDrug(name);
  const duplicate = useRecords('medication').data?.find(
    (other) =>
      other.id !== id &&
      medicationStatusOn(other, today) === 'active' &&
      (drug
        ? other.substance === drug.substance
        : normalizeName(other.name) === normalizeName(name)),
  );

  /** Takes back only a flag that it has set itself. */
  function presetFlag(next: string): void {
    const isCritical = !!findDrug(next)?.immunosuppressant;
    if (isCritical === !!drug?.immunosuppressant) return;
    if (isCritical ? getValues('critical') : !hasPreset.current) return;
    hasPreset.current = isCritical;
    setValue('critical', isCritical, { shouldDirty: true });
  }

  function choose(suggested: string): void {
    presetFlag(suggested);
    setValue('name', suggested, { shouldDirty: true, shouldValidate: true });
    setSuggesting(false);
  }

  const suggestions = isSuggesting ? suggestDrugNames(name) : [];
  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="name"
        label={t('name')}
        autoCorrect={false}
        autoComplete="off"
        onChangeText={(text) => {
          presetFlag(text);
          setSuggesting(true);
        }}
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((each) => (
            <Chip key={each.name} label={each.name} onPress={() => choose(each.name)} />
          ))}
        </View>
      )}
      {duplicate && (
        <LiveText variant="detail" color="watch">
          {t('alreadyListed', { name: duplicate.name })}
        </LiveText>
      )}
    </View>
  );
}
