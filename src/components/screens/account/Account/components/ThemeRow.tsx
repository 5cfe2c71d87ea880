import { useState } from 'react';

import {
  IconCircle,
  ListRow,
  type Option,
  OptionSheet,
} from 'src/components/common';
import { useThemePreference } from 'src/hooks/preferences';
import type { ThemePreference } from 'src/theme';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'Same as phone', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function ThemeRow() {
  const { preference, setPreference } = useThemePreference();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Theme"
        subtitle={
          THEME_OPTIONS.find(({ value }) => value === preference)?.label
        }
        leading={<IconCircle icon="theme-light-dark" tone="violet" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Theme"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={THEME_OPTIONS}
        value={preference}
        onChange={setPreference}
      />
    </>
  );
}
