import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderComponent } from 'dev/testing/renderComponent';
import { fillFields, pressButton, selectOption } from 'dev/testing/steps';
import { DateField, SelectField, TextField } from 'src/components/common';

function createField(value: string) {
  const form = renderHook(() => useForm({ defaultValues: { value } })).result
    .current;
  return {
    props: { control: form.control, name: 'value', label: 'Value' } as const,
    getValue: () => form.getValues('value'),
  };
}

describe('TextField', () => {
  it('reveals a password on request', async () => {
    const { props } = createField('secret');
    await renderComponent(<TextField {...props} variant="password" />);

    await pressButton('Show value');

    expect(screen.getByLabelText('Value')).toHaveProp('secureTextEntry', false);
  });

  it('counts text past its limit without cutting it', async () => {
    const { props } = createField('');
    await renderComponent(<TextField {...props} characterLimit={4} />);

    await fillFields({ Value: 'abcdef' });

    expect(screen.getByText('6 / 4')).toBeVisible();
  });
});

describe('SelectField', () => {
  it('stores the value of the selected option', async () => {
    const { props, getValue } = createField('meeting');
    const options = [
      { value: 'meeting', label: 'Meeting' },
      { value: 'call', label: 'Call' },
    ];
    await renderComponent(<SelectField {...props} options={options} />);

    await selectOption('Value', 'Call');

    expect(getValue()).toBe('call');
  });
});

describe('DateField', () => {
  async function pickDate(date: Date) {
    const { props, getValue } = createField('2027-01-12');
    await renderComponent(<DateField {...props} mode="date" />);
    await pressButton(/^Value: /);
    fireEvent(await screen.findByTestId('date-picker'), 'change', date);
    return getValue;
  }

  it('stores the local day when Done is pressed', async () => {
    const getValue = await pickDate(new Date(2027, 1, 11, 23, 30));

    await pressButton('Done');

    expect(getValue()).toBe('2027-02-11');
  });

  it('stores the minimum date that the picker shows for an earlier value', async () => {
    const { props, getValue } = createField('2027-01-12');
    const minimumDate = new Date(2027, 1, 1);
    await renderComponent(
      <DateField {...props} mode="date" minimumDate={minimumDate} />,
    );
    await pressButton(/^Value: /);

    await pressButton('Done');

    expect(getValue()).toBe('2027-02-01');
  });

  it('keeps its value when the sheet is dismissed', async () => {
    const getValue = await pickDate(new Date(2027, 1, 11));

    await pressButton('Dismiss');

    expect(getValue()).toBe('2027-01-12');
  });
});
