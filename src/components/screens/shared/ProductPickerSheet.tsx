import { useState } from 'react';

import {
  Button,
  Icon,
  IconCircle,
  ListRow,
  SearchSheet,
  Text,
} from 'src/components/common';
import { useProductList } from 'src/hooks/products';
import type { Product } from 'src/networking/products';
import { formatMoney } from 'src/utils/money';
import { joinParts } from 'src/utils/text';

interface ProductPickerSheetProps {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  onSelect(product: Product): void;
  /** Shows prices, and refuses a product that is priced in another currency. */
  currency?: string;
  /** Adds a row for an item that is not in the catalog. */
  onFreeText?(searchText: string): void;
  /** Shows ticks and keeps the sheet open, so that `onSelect` toggles. */
  selectedIds?: readonly string[];
}

interface PickerRowProps {
  product: Product;
  currency?: string;
  isSelected?: boolean;
  onPress(): void;
}

function PickerRow({ product, currency, isSelected, onPress }: PickerRowProps) {
  const { name, sku, unitPrice } = product;
  if (currency && product.currency !== currency) {
    return (
      <ListRow
        title={name}
        titleColor="tertiary"
        subtitle={joinParts(
          sku,
          `Priced in ${product.currency}, and this quotation is in ${currency}`,
        )}
        subtitleLineCount={2}
      />
    );
  }
  if (isSelected !== undefined) {
    return (
      <ListRow
        title={name}
        subtitle={sku}
        accessibilityLabel={joinParts(name, sku, isSelected && 'Selected')}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'brand' : 'tertiary'}
          />
        }
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={sku}
      trailing={
        currency && (
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {formatMoney(unitPrice, currency)}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}

/** Searches the active products on the phone, so it also works offline. */
export function ProductPickerSheet({
  isOpen,
  onClose,
  title = 'Choose a product',
  onSelect,
  currency,
  onFreeText,
  selectedIds,
}: ProductPickerSheetProps) {
  const [searchText, setSearchText] = useState('');
  const list = useProductList({ searchText, active: true });
  const customName = searchText.trim();

  function closeSheet() {
    onClose();
    setSearchText('');
  }

  function selectProduct(product: Product) {
    if (!selectedIds) {
      closeSheet();
    }
    onSelect(product);
  }

  return (
    <SearchSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      searchPlaceholder="Search name or SKU"
      searchText={searchText}
      onSearch={setSearchText}
      list={list}
      renderItem={product => (
        <PickerRow
          product={product}
          currency={currency}
          isSelected={selectedIds?.includes(product.id)}
          onPress={() => selectProduct(product)}
        />
      )}
      pinnedRow={
        onFreeText && (
          <ListRow
            title="Custom item"
            titleColor="brand"
            subtitle={
              customName ? `Add “${customName}”` : 'Not in the catalogue'
            }
            leading={<IconCircle icon="pencil-plus-outline" />}
            onPress={() => {
              closeSheet();
              onFreeText(customName);
            }}
          />
        )
      }
      footer={selectedIds && <Button label="Done" onPress={closeSheet} />}
      empty={{
        icon: 'package-variant-closed',
        title: 'No products yet',
        message: list.isOffline
          ? 'Connect to the internet to load the catalogue.'
          : 'A manager adds them under Admin, Products.',
      }}
    />
  );
}
