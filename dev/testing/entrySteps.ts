import { screen, userEvent } from '@testing-library/react-native';

import { fillFields, pressButton } from './steps';

export async function openEntriesTab(): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name: 'Entries' }));
}

/** Saves a new entry from Home, which ends on the Entries tab. */
export async function logEntry(contactName: string): Promise<void> {
  await pressButton('Log entry');
  await fillFields({ 'Contact name': contactName });
  await pressButton('Save entry');
}
