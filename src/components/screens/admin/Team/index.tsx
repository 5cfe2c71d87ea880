import {
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from 'src/components/common';
import { useListFilters } from 'src/hooks/useListFilters';
import { useUserList } from 'src/hooks/users';
import type { User } from 'src/networking/users';
import type { ScreenProps } from 'src/routes/types';

import { MemberRow } from './components/MemberRow';

const NO_FILTERS = { searchText: '' };

function renderMember(member: User) {
  return <MemberRow member={member} />;
}

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const { values, setFilter, filters, isFiltered, clearFilters } =
    useListFilters(NO_FILTERS);
  const list = useUserList(filters);
  const addAction = {
    label: 'Add member',
    icon: 'plus',
    onPress: () => navigation.navigate('MemberForm'),
  } as const;
  return (
    <Screen>
      <ScreenHeader title="Team" />
      <PagedList
        list={list}
        renderItem={renderMember}
        toolbar={
          <SearchField
            placeholder="Search name, e-mail or region"
            value={values.searchText}
            onChange={text => setFilter('searchText', text)}
          />
        }
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
        floatingAction={addAction}
        empty={{
          icon: 'account-group-outline',
          title: 'No members to show',
          message: 'Add a salesperson and they get an invite by e-mail.',
          action: addAction,
        }}
      />
    </Screen>
  );
}
