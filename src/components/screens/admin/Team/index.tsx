import { useMemo, useState } from 'react';

import {
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from 'src/components/common';
import { useUserList } from 'src/hooks/users';
import type { User } from 'src/networking/users';
import type { ScreenProps } from 'src/routes/types';

import { MemberRow } from './components/MemberRow';

function renderMember(member: User) {
  return <MemberRow member={member} />;
}

export function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim() || undefined;
  const list = useUserList(useMemo(() => ({ searchText }), [searchText]));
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
            value={inputText}
            onChange={setInputText}
          />
        }
        isFiltered={searchText !== undefined}
        onClearFilters={() => setInputText('')}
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
