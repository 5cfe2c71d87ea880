import { useState } from 'react';

import { Chip, ListRow, SearchSheet } from 'src/components/common';
import { useProduct, useProductList } from 'src/hooks/products';
import { joinParts } from 'src/utils/text';

const ALL_LABEL = 'All products';

interface ProductFilterChipProps {
  value: string | null;
  onChange(productId: string | null): void;
}

/** Also offers inactive products, because they still have feedback. */
export function ProductFilterChip({ value, onChange }: ProductFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const list = useProductList({ searchText });
  const productName = useProduct(value ?? '').record?.name;

  function closeSheet() {
    setIsOpen(false);
    setSearchText('');
  }

  function selectProduct(productId: string | null) {
    closeSheet();
    onChange(productId);
  }

  return (
    <>
      <Chip
        variant="menu"
        label={productName ?? 'Product'}
        accessibilityLabel={`Product: ${productName ?? ALL_LABEL}`}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <SearchSheet
        title="Product"
        isOpen={isOpen}
        onClose={closeSheet}
        searchPlaceholder="Search name or SKU"
        searchText={searchText}
        onSearch={setSearchText}
        list={list}
        pinnedRow={
          <ListRow title={ALL_LABEL} onPress={() => selectProduct(null)} />
        }
        renderItem={({ id, name, sku, active }) => (
          <ListRow
            title={name}
            titleColor={id === value ? 'brand' : 'primary'}
            subtitle={joinParts(sku, !active && 'Inactive')}
            onPress={() => selectProduct(id)}
          />
        )}
        empty={{
          icon: 'package-variant-closed',
          title: 'No products yet',
          message: 'Add them under Admin, Products.',
        }}
      />
    </>
  );
}
