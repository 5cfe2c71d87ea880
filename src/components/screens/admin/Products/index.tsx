import { useCallback } from 'react';

import {
  Badge,
  ChipRow,
  ChoiceChips,
  IconButton,
  ListRow,
  type Option,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  Text,
} from 'src/components/common';
import { useProductList } from 'src/hooks/products';
import { useListFilters } from 'src/hooks/useListFilters';
import type { Product } from 'src/networking/products';
import type { ScreenProps } from 'src/routes/types';
import { formatMoney } from 'src/utils/money';

const NO_FILTERS: { searchText: string; active: boolean | null } = {
  searchText: '',
  active: null,
};

const ACTIVE_OPTIONS: Option<boolean | null>[] = [
  { value: null, label: 'All' },
  { value: true, label: 'Active' },
  { value: false, label: 'Inactive' },
];

export function ProductsScreen({ navigation }: ScreenProps<'Products'>) {
  const { values, setFilter, filters, isFiltered, clearFilters } =
    useListFilters(NO_FILTERS);
  const list = useProductList(filters);
  const addAction = {
    label: 'Add product',
    icon: 'plus',
    onPress: () => navigation.navigate('ProductForm'),
  } as const;

  const renderProduct = useCallback(
    ({ id, name, sku, unitPrice, currency, active }: Product) => (
      <ListRow
        title={name}
        titleColor={active ? undefined : 'secondary'}
        subtitle={sku}
        trailing={
          <>
            <Text variant="label" weight="semibold" numberOfLines={1}>
              {formatMoney(unitPrice, currency)}
            </Text>
            {!active && <Badge label="Inactive" tone="neutral" />}
          </>
        }
        onPress={() => navigation.navigate('ProductForm', { productId: id })}
      />
    ),
    [navigation],
  );

  return (
    <Screen>
      <ScreenHeader
        title="Products"
        actions={
          <IconButton
            icon="tray-arrow-up"
            label="Import price list"
            onPress={() => navigation.navigate('ProductImport')}
          />
        }
      />
      <PagedList
        list={list}
        renderItem={renderProduct}
        toolbar={
          <>
            <SearchField
              placeholder="Search name or SKU"
              value={values.searchText}
              onChange={searchText => setFilter('searchText', searchText)}
            />
            <ChipRow>
              <ChoiceChips
                options={ACTIVE_OPTIONS}
                value={values.active}
                onChange={active => setFilter('active', active)}
              />
            </ChipRow>
          </>
        }
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
        floatingAction={addAction}
        empty={{
          icon: 'package-variant-closed',
          title: 'No products yet',
          message:
            'Add what you sell, or import a price list with the button at the top.',
          action: addAction,
        }}
      />
    </Screen>
  );
}
