import { zodResolver } from '@hookform/resolvers/zod';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from 'react-native';
import { z } from 'zod';

import { ChoiceField, NumberField, optionalNumber, StepperField, YesNoField } from '.';

const schema = z.looseObject({
  price: optionalNumber({ kind: 'amount', max: 1_000_000 }),
  floor: optionalNumber({ kind: 'integer', min: -1, max: 40 }),
});
const defaultValues = { price: '', floor: '', condition: null, hasLift: null, rooms: null };
const conditionOptions = [{ value: 'good', label: 'Good' }];

function ExampleForm({ onSubmit, onSiblingRender }) {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues });
  return (
    <>
      <NumberField control={control} name="price" label="Price" kind="amount" />
      <Profiler id="siblings" onRender={onSiblingRender}>
        <NumberField control={control} name="floor" label="Floor" kind="integer" allowNegative />
        <ChoiceField
          control={control}
          name="condition"
          label="Condition"
          options={conditionOptions}
          clearable
        />
        <YesNoField control={control} name="hasLift" label="Lift" />
        <StepperField control={control} name="rooms" label="Rooms" min={1} max={2} />
      </Profiler>
      <Button title="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

async function renderForm() {
  const handlers = { onSubmit: jest.fn(), onSiblingRender: jest.fn() };
  await renderAsync(<ExampleForm {...handlers} />);
  return handlers;
}

test('typed text is unchanged while the field has focus', async () => {
  await renderForm();

  await userEvent.type(screen.getByLabelText('Price'), '250000,5', { skipBlur: true });

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('250000,5');
});

test('a valid number is reformatted on blur', async () => {
  await renderForm();

  await userEvent.type(screen.getByLabelText('Price'), '250000,5');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('250,000.50');
});

test('invalid text is kept and shown with its error', async () => {
  await renderForm();

  await userEvent.type(screen.getByLabelText('Price'), '1.23.4');
  await userEvent.press(screen.getByText('Save'));

  expect(screen.getByDisplayValue('1.23.4')).toBeOnTheScreen();
  expect(screen.getByText('A dot, comma or space is out of place')).toBeOnTheScreen();
});

test('a keystroke re-renders no other field', async () => {
  const { onSiblingRender } = await renderForm();
  onSiblingRender.mockClear();

  await userEvent.type(screen.getByLabelText('Price'), '250', { skipBlur: true });

  expect(onSiblingRender).not.toHaveBeenCalled();
});

test.each([
  ['Price', 'decimal-pad'],
  ['Floor', 'numbers-and-punctuation'],
])('%s opens the %s keyboard on iOS', async (label, expected) => {
  await renderForm();

  expect(screen.getByLabelText(label)).toHaveProp('keyboardType', expected);
});

test.each([
  ['radio', ['Good'], { condition: 'good' }],
  ['radio', ['Good', 'Good'], { condition: null }],
  ['radio', ['No'], { hasLift: false }],
  ['radio', ['Yes', 'Not sure'], { hasLift: null }],
  ['button', ['Increase Rooms'], { rooms: 1 }],
  ['button', ['Increase Rooms', 'Increase Rooms', 'Increase Rooms'], { rooms: 2 }],
  ['button', ['Increase Rooms', 'Decrease Rooms'], { rooms: null }],
])('pressing each %s of %j submits %j', async (role, names, expected) => {
  const { onSubmit } = await renderForm();

  for (const name of names) await userEvent.press(screen.getByRole(role, { name }));
  await userEvent.press(screen.getByText('Save'));

  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining(expected));
});
