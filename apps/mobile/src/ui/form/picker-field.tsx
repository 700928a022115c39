import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { IconButton, type IconAction } from '../icon-button';
import { Sheet } from '../overlay/sheet';
import type { FieldProps } from './field';
import { TextField } from './text-field';

export interface PickerProps {
  /** What the field holds now, if that can be read. */
  value: string | undefined;
  onPick: (value: string) => void;
}

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  reader: z.ZodType<string, string>;
  spell?: (value: string) => string;
  placeholder: string;
  button: Pick<IconAction, 'icon' | 'label'>;
  renderPicker: (props: PickerProps) => ReactNode;
}

/** A field that is typed or picked. Once left, it shows how the typed text was understood. */
export function PickerField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { reader, spell = String, button, renderPicker, ...textField } = props;
  const { field } = useController({ control: props.control, name: props.name });
  const [typing, setTyping] = useState(false);
  const [picking, setPicking] = useState(false);
  const value = reader.safeParse(field.value).data;

  function onPick(picked: string): void {
    field.onChange(picked);
    field.onBlur();
    setTyping(false);
    setPicking(false);
  }

  return (
    <>
      <TextField
        {...textField}
        value={value && !typing ? spell(value) : (field.value ?? '')}
        onChangeText={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        trailing={<IconButton {...button} onPress={() => setPicking(true)} className="-ml-3" />}
      />
      <Sheet visible={picking} onClose={() => setPicking(false)} title={props.label}>
        {renderPicker({ value, onPick })}
      </Sheet>
    </>
  );
}
