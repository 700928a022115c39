import { blankAsNull, profileSchema, typedDayUpTo, type Day } from '@glomera/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../i18n/use-format';
import { useAccount, useUser } from '../../session/app-context';
import { useToday } from '../../ui/clock';
import { DateField } from '../../ui/form/date-field';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useZodForm } from '../../ui/form/use-zod-form';
import type { Glyph } from '../../ui/icon';
import { Row } from '../../ui/row';

const TEXT_INPUTS = {
  displayName: { autoComplete: 'name', autoCapitalize: 'words' },
  allergies: { multiline: true },
  clinicPhone: { inputMode: 'tel' },
} as const;

type DateName = 'birthDate' | 'transplantDate';
type Name = DateName | keyof typeof TEXT_INPUTS;

const isDate = (name: Name): name is DateName => !(name in TEXT_INPUTS);

function ruleOf(name: Name, today: Day): z.ZodType<string | null, string> {
  if (name === 'displayName') return profileSchema.shape.displayName;
  return blankAsNull(isDate(name) ? typedDayUpTo(today) : profileSchema.shape[name].unwrap());
}

/** A profile field that shows its value, and is typed in a sheet. */
export function TypedRow({ name, icon }: { name: Name; icon: Glyph }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const value = useUser()[name];
  const text = value && isDate(name) ? format.day(value) : value;
  return (
    <>
      <Row
        icon={icon}
        title={t(`profile.${name}.title`)}
        value={text ?? t('common.notSet')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TypingSheet name={name} onClose={() => setOpen(false)} />}
    </>
  );
}

function TypingSheet({ name, onClose }: { name: Name; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const user = useUser();
  const today = useToday();
  const form = useZodForm(z.object({ value: ruleOf(name, today) }), { value: user[name] ?? '' });
  const field = { control: form.control, label: t(`profile.${name}.label`) };
  return (
    <FormSheet
      form={form}
      title={t(`profile.${name}.title`)}
      subtitle={t(`profile.${name}.hint`)}
      onSave={({ value }) => profile.update({ [name]: value })}
      onClose={onClose}
    >
      {isDate(name) ? (
        <DateField {...field} name="value" max={today} yearFirst />
      ) : (
        <TextField {...field} name="value" autoFocus {...TEXT_INPUTS[name]} />
      )}
    </FormSheet>
  );
}
