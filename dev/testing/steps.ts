import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Opens a screen of the More menu on the Admin tab. */
export async function openAdminScreen(name: string): Promise<void> {
  await pressButton('More');
  await pressButton(new RegExp(`^${name}`));
}

/** Replaces the text of each field, found by its label. */
export async function fillFields(
  valuesByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}

/** Picks `optionLabel` in the `SelectField` labelled `fieldLabel`. */
export async function selectOption(
  fieldLabel: string,
  optionLabel: string,
): Promise<void> {
  // The menu opens only after a measurement, which the mocked view never makes.
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementation(callback => callback(16, 100, 358, 52));
  await userEvent.press(
    await screen.findByLabelText(new RegExp(`^${fieldLabel}: `)),
  );
  await userEvent.press(await screen.findByLabelText(optionLabel));
}
