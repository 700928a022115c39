import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../../ui/icon';
import { ChoiceSheet } from '../../ui/overlay/choice-sheet';
import { Row } from '../../ui/row';
import type { ChoiceProps } from '../../ui/segmented';

interface Props<Value> extends ChoiceProps<Value> {
  icon: Glyph;
  hint?: string;
}

/** A setting that shows its value, and changes it in a sheet of choices. */
export function ChoiceRow<Value>({ label, icon, hint, ...choice }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <Row
        icon={icon}
        title={label}
        value={chosen?.label ?? t('common.notSet')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet {...choice} title={label} subtitle={hint} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
