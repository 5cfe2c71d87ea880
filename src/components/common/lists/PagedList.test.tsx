import { fireEvent, screen } from '@testing-library/react-native';
import { type ComponentProps, useState } from 'react';

import { renderComponent } from 'dev/testing/renderComponent';
import { pressButton } from 'dev/testing/steps';
import { ListRow, PagedList, SearchField } from 'src/components/common';
import type { ListState } from 'src/utils/listState';

const ITEMS = [
  { id: 'Ana', day: 'Today' },
  { id: 'Tom', day: 'Today' },
  { id: 'Mei', day: 'Yesterday' },
];

type Item = (typeof ITEMS)[number];
type ListProps = Partial<ComponentProps<typeof PagedList<Item>>>;

const renderRow = jest.fn((item: Item) => <ListRow title={item.id} />);

function TestList({
  state,
  ...props
}: ListProps & { state?: Partial<ListState<Item>> }) {
  const [searchText, setSearchText] = useState('');
  return (
    <PagedList
      list={{
        items: ITEMS.filter(item => item.id.includes(searchText)),
        isLoading: false,
        errorMessage: null,
        isOffline: false,
        hasMore: false,
        isLoadingMore: false,
        loadMore: jest.fn(),
        refresh: jest.fn(),
        ...state,
      }}
      renderItem={renderRow}
      empty={{ icon: 'plus', title: 'Nothing yet', message: 'Add one.' }}
      isFiltered={searchText !== ''}
      onClearFilters={() => setSearchText('')}
      toolbar={
        <SearchField
          placeholder="Search"
          value={searchText}
          onChange={setSearchText}
        />
      }
      {...props}
    />
  );
}

it('shows a skeleton while loading', async () => {
  await renderComponent(<TestList state={{ items: [], isLoading: true }} />);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

it('does not claim that a list is empty while offline', async () => {
  await renderComponent(<TestList state={{ items: [], isOffline: true }} />);

  expect(screen.getByText('Nothing saved on this phone')).toBeVisible();
});

it('shows the empty state without items or filters', async () => {
  await renderComponent(<TestList state={{ items: [] }} />);

  expect(screen.getByText('Nothing yet')).toBeVisible();
});

it('refreshes when Retry is pressed after a failed load', async () => {
  const refresh = jest.fn();
  await renderComponent(
    <TestList state={{ items: [], errorMessage: 'No answer', refresh }} />,
  );

  await pressButton('Retry');

  expect(refresh).toHaveBeenCalledTimes(1);
});

it('keeps cached rows beside an error', async () => {
  await renderComponent(<TestList state={{ errorMessage: 'No answer' }} />);

  expect(screen.getByRole('alert')).toHaveTextContent('No answer');
  expect(screen.getByText('Ana')).toBeVisible();
});

it('says when the phone is offline', async () => {
  await renderComponent(<TestList state={{ isOffline: true }} />);

  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
});

it('shows each section title once', async () => {
  await renderComponent(<TestList getSectionTitle={item => item.day} />);

  const titles = screen.getAllByRole('heading').map(node => node.children[0]);
  expect(titles).toEqual(['Today', 'Yesterday']);
});

it('renders no row again for a keystroke in the search field', async () => {
  await renderComponent(<TestList />);
  renderRow.mockClear();

  fireEvent.changeText(screen.getByRole('searchbox'), 'A');

  expect(renderRow).not.toHaveBeenCalled();
});

it('empties the search field when filters are cleared', async () => {
  await renderComponent(<TestList />);
  fireEvent.changeText(screen.getByRole('searchbox'), 'Zoe');

  await pressButton('Clear filters');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

it('mounts only a window of 5,000 rows', async () => {
  const items = Array.from({ length: 5_000 }, (_, index) => ({
    id: `Row ${index}`,
    day: 'Today',
  }));

  await renderComponent(<TestList state={{ items }} />);

  expect(screen.getAllByText(/^Row /).length).toBeLessThan(100);
});
