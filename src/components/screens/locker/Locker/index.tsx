import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  ChipRow,
  ChoiceChips,
  IconButton,
  type Option,
  PagedList,
  Screen,
  SearchField,
  TabHeader,
} from 'src/components/common';
import { useOnlineGuard } from 'src/components/screens/locker/useOnlineGuard';
import { FileSourceSheet } from 'src/components/screens/shared/FileSourceSheet';
import { useLockerFileList, useLockerLayout } from 'src/hooks/locker';
import { useListFilters } from 'src/hooks/useListFilters';
import type { FileKind, LockerFile } from 'src/networking/locker';

import { FileCard, FileRow } from './components/FileItems';

interface FilterValues {
  searchText: string;
  kind: FileKind | null;
}

const NO_FILTERS: FilterValues = { searchText: '', kind: null };

const KIND_OPTIONS: Option<FileKind | null>[] = [
  { value: null, label: 'All' },
  { value: 'document', label: 'Documents' },
  { value: 'presentation', label: 'Slides' },
  { value: 'spreadsheet', label: 'Sheets' },
  { value: 'video', label: 'Videos' },
  { value: 'image', label: 'Images' },
];

function renderCard(file: LockerFile) {
  return <FileCard file={file} />;
}

function renderRow(file: LockerFile) {
  return <FileRow file={file} />;
}

export function LockerScreen() {
  const navigation = useNavigation();
  const { values, setFilter, filters, isFiltered, clearFilters } =
    useListFilters(NO_FILTERS);
  const list = useLockerFileList(filters);
  const { layout, toggleLayout } = useLockerLayout();
  const isGrid = layout === 'grid';
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const uploadAction = {
    label: 'Upload',
    icon: 'tray-arrow-up',
    onPress: useOnlineGuard(() => setIsChoosingSource(true)),
  } as const;

  return (
    <Screen>
      <TabHeader
        title="Locker"
        actions={
          (isFiltered || list.items.length > 0) && (
            <IconButton
              icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
              label={isGrid ? 'Show as list' : 'Show as grid'}
              onPress={toggleLayout}
            />
          )
        }
      />
      <PagedList
        list={list}
        layout={layout}
        renderItem={isGrid ? renderCard : renderRow}
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
        offlineMessage="You're offline. Files you've opened before still open."
        floatingAction={uploadAction}
        empty={{
          icon: 'folder-plus-outline',
          title: 'No files yet',
          message:
            'Keep price lists, decks and videos here, ready to share with customers.',
          action: uploadAction,
        }}
        toolbar={
          <>
            <SearchField
              placeholder="Search titles and tags"
              value={values.searchText}
              onChange={text => setFilter('searchText', text)}
            />
            <ChipRow>
              <ChoiceChips
                options={KIND_OPTIONS}
                value={values.kind}
                onChange={kind => setFilter('kind', kind)}
              />
            </ChipRow>
          </>
        }
      />
      <FileSourceSheet
        title="Upload a file"
        isOpen={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        onPick={file => navigation.navigate('LockerUpload', { file })}
      />
    </Screen>
  );
}
