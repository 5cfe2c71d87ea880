import type { IconName, Option } from 'src/components/common';
import type { Tone } from 'src/theme';

/** How the app presents one value of an enumeration. */
export interface Appearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** Returns one option for each key of `items`, with its label and its icon. */
export function createOptions<Value extends string>(
  items: Record<Value, Omit<Option<Value>, 'value'>>,
): Option<Value>[] {
  return (Object.keys(items) as Value[]).map(value => {
    const { label, icon } = items[value];
    return { value, label, icon };
  });
}

export function omitIcons<Value>(options: Option<Value>[]): Option<Value>[] {
  return options.map(({ value, label }) => ({ value, label }));
}
