import { zodResolver } from '@hookform/resolvers/zod';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';

import { DeviceDatePicker } from '@/platform/DatePicker';
import { changeAppState } from '@test/appState';
import { pressButton, renderScreen } from '@test/index';

import { Button } from '../Button';
import { ConcealingOverlayContext } from '../Concealable';
import { DateField } from './DateField';
import { requiredDate } from './schemas';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const resolver = zodResolver(z.object({ date: requiredDate() }));

function DateForm({ date, onSubmit }) {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { date } });
  return (
    <>
      <DateField control={control} name="date" label="Start" max="2020-03-31" clearable />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values.date))} />
    </>
  );
}

async function renderForm(date = null) {
  const onSubmit = jest.fn();
  const services = { DatePicker: DeviceDatePicker };
  await renderScreen(<DateForm date={date} onSubmit={onSubmit} />, { services });
  return onSubmit;
}

function chooseDate(nativePicker, date) {
  return act(async () => nativePicker.mock.lastCall[0].onValueChange({}, date));
}

test('on iOS a confirmed date is the local calendar day', async () => {
  const onSubmit = await renderForm();

  await pressButton('Start');
  await chooseDate(DateTimePicker, new Date(2020, 2, 1, 0, 5));
  await pressButton('Done');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith('2020-03-01');
});

test('on Android the system dialog sets the date', async () => {
  const onSubmit = await renderForm();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await pressButton('Start').finally(() => platform.restore());
  await chooseDate(DateTimePickerAndroid.open, new Date(2020, 2, 1, 23, 55));
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith('2020-03-01');
});

test.each([
  { lockState: 'locked', overlay: <></>, dismissalCount: 1 },
  { lockState: 'unlocked', overlay: null, dismissalCount: 0 },
])(
  'on Android a return to the $lockState app dismisses the dialog $dismissalCount times',
  async ({ overlay, dismissalCount }) => {
    DateTimePickerAndroid.dismiss.mockClear();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await renderScreen(
      <ConcealingOverlayContext value={overlay}>
        <DateForm date={null} />
      </ConcealingOverlayContext>,
      { services: { DatePicker: DeviceDatePicker } },
    );
    await pressButton('Start');

    await changeAppState('background', 'active').finally(() => platform.restore());

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(dismissalCount);
  },
);

test('the calendar opens on `max` when today is later', async () => {
  const onSubmit = await renderForm();

  await pressButton('Start');
  await pressButton('Done');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith('2020-03-31');
});

test('a required date that is cleared is asked for', async () => {
  await renderForm('2020-03-01');

  await pressButton('Clear the date');
  await pressButton('Save');

  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
});
