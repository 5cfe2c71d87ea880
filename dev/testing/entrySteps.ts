import { fillFields, pressButton } from './steps';

/** Saves a new entry from Home, which ends on the Entries tab. */
export async function logEntry(contactName: string): Promise<void> {
  await pressButton('Log entry');
  await fillFields({ 'Contact name': contactName });
  await pressButton('Save entry');
}
