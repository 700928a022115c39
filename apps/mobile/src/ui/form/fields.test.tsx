import { ApiError, blankAsNull, typedDay, typedDecimal, typedTime } from '@glomera/shared';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';
import { renderInKit } from '../../../test/render-in-kit';
import { DateField } from './date-field';
import { FormSheet } from './form-sheet';
import { NumberField } from './text-field';
import { TimeField } from './time-field';
import { useZodForm } from './use-zod-form';

const schema = z.object({ level: typedDecimal, day: blankAsNull(typedDay), time: typedTime });

function Form(handlers) {
  const form = useZodForm(schema, { level: '1', day: '', time: '08:00' });
  return (
    <FormSheet title="Result" form={form} {...handlers}>
      <NumberField control={form.control} name="level" label="Level" />
      <DateField control={form.control} name="day" label="Day" yearFirst />
      <TimeField control={form.control} name="time" label="Time" />
    </FormSheet>
  );
}

function open(options) {
  const handlers = { onSave: jest.fn(), onClose: jest.fn() };
  renderInKit(<Form {...handlers} />, options);
  return handlers;
}

const field = (label) => screen.getByLabelText(label);
const type = (label, text) => fireEventAsync.changeText(field(label), text);
const tap = (name) => fireEventAsync.press(screen.queryByLabelText(name) ?? screen.getByText(name));

it('reads what people type, and shows how it was understood', async () => {
  const { onSave } = open();
  await type('Level', '7,4');
  await type('Day', '4.1.2027');
  await type('Time', '830');
  await fireEventAsync(field('Day'), 'blur');
  expect(field('Day')).toHaveDisplayValue('4 Jan 2027');
  await tap('Save');
  expect(onSave).toHaveBeenCalledWith({ level: 7.4, day: '2027-01-04', time: '08:30' });
});

it('picks a birth date without paging, and a time', async () => {
  const { onSave } = open();
  for (const name of ['Open the calendar', '1961', 'Apr', '12 April 1961']) await tap(name);
  for (const name of ['Open the clock', '21', '45', 'Done · 21:45', 'Save']) await tap(name);
  expect(onSave).toHaveBeenCalledWith({ level: 1, day: '1961-04-12', time: '21:45' });
});

it('names the cause of a refusal in the chosen language', async () => {
  const { onSave } = open({ locale: 'ru' });
  await type('Day', '31.02.2027');
  await tap('Сохранить');
  expect(screen.getByRole('alert')).toHaveTextContent('Такой даты нет');
  const spoken = AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall?.[0];
  expect(spoken).toBe('Такой даты нет');
  expect(onSave).not.toHaveBeenCalled();
});

it('shows a failed save and keeps what was typed', async () => {
  const { onSave, onClose } = open();
  onSave.mockRejectedValue(new ApiError('unavailable'));
  await type('Level', '7,4');
  await tap('Save');
  expect(screen.getByText(/The server cannot answer/)).toBeOnTheScreen();
  expect(field('Level')).toHaveDisplayValue('7,4');
  expect(onClose).not.toHaveBeenCalled();
});

it('asks before typed text is lost', async () => {
  const { onClose } = open();
  await type('Level', '7,4');
  for (const name of ['Close', 'Keep editing']) await tap(name);
  expect(onClose).not.toHaveBeenCalled();
  for (const name of ['Close', 'Discard changes']) await tap(name);
  expect(onClose).toHaveBeenCalledTimes(1);
});
