import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from 'dev/testing/renderComponent';
import { pressButton, pressRadio } from 'dev/testing/steps';
import { DateRangeSheet } from 'src/components/common';

const RANGE = {
  startAt: new Date(2024, 2, 4).toISOString(),
  endAt: new Date(2024, 2, 9).toISOString(),
};

async function renderSheet() {
  const onChange = jest.fn();
  await renderComponent(
    <DateRangeSheet
      isOpen
      onClose={jest.fn()}
      value={RANGE}
      onChange={onChange}
    />,
  );
  return onChange;
}

async function pickDay(day: Date) {
  fireEvent(await screen.findByTestId('date-picker'), 'change', day);
}

it('clears the range with Any time', async () => {
  const onChange = await renderSheet();

  await pressRadio('Any time');

  expect(onChange).toHaveBeenCalledWith(null);
});

it('includes the whole last day of a custom range', async () => {
  const onChange = await renderSheet();
  await pressRadio('Custom range');
  await pressRadio(/^To /);
  await pickDay(new Date(2024, 2, 20));

  await pressButton('Apply');

  expect(onChange).toHaveBeenCalledWith({
    startAt: RANGE.startAt,
    endAt: new Date(2024, 2, 21).toISOString(),
  });
});

it('moves the last day when the first day passes it', async () => {
  const onChange = await renderSheet();
  await pressRadio('Custom range');
  await pickDay(new Date(2024, 3, 1));

  await pressButton('Apply');

  expect(onChange).toHaveBeenCalledWith({
    startAt: new Date(2024, 3, 1).toISOString(),
    endAt: new Date(2024, 3, 2).toISOString(),
  });
});
