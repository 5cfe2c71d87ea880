import {
  IconCircle,
  ListRow,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
} from 'src/components/common';
import type { ScreenProps } from 'src/routes/types';

import { LocationRow } from './components/LocationRow';
import { ProfileSummary } from './components/ProfileSummary';
import { SignOutRow } from './components/SignOutRow';
import { ThemeRow } from './components/ThemeRow';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  return (
    <ScrollScreen header={<ScreenHeader title="Account" />}>
      <ProfileSummary />
      <SectionHeader title="Preferences" />
      <RowGroup>
        <ThemeRow />
        <LocationRow />
      </RowGroup>
      <SectionHeader title="Security" />
      <RowGroup>
        <ListRow
          title="Change password"
          leading={<IconCircle icon="lock-outline" />}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
      </RowGroup>
    </ScrollScreen>
  );
}
