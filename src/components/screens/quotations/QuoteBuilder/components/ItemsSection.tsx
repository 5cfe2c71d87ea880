import { useCallback, useState } from 'react';
import {
  type Control,
  useFieldArray,
  type UseFormReturn,
  useFormState,
  useWatch,
} from 'react-hook-form';

import {
  Banner,
  Icon,
  ListRow,
  RowGroup,
  showToast,
} from 'src/components/common';
import { getItemTitle } from 'src/components/screens/quotations/quotationLabels';
import {
  createCustomItem,
  createProductItem,
} from 'src/components/screens/quotations/QuoteBuilder/quoteValues';
import {
  type ItemValues,
  MAX_ITEM_COUNT,
  type QuoteValues,
} from 'src/components/screens/quotations/QuoteBuilder/schema';
import { ProductPickerSheet } from 'src/components/screens/shared/ProductPickerSheet';

import { FormSection } from './FormSection';
import { ItemLine } from './ItemLine';

/** The error of the list as a whole. Each line shows its own. */
function ItemsError({ control }: { control: Control<QuoteValues> }) {
  const message = useFormState({ control, name: 'items' }).errors.items
    ?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}

export function ItemsSection({ form }: { form: UseFormReturn<QuoteValues> }) {
  const { control, getValues, clearErrors } = form;
  const { fields, append, insert, remove } = useFieldArray({
    control,
    name: 'items',
  });
  const currency = useWatch({ control, name: 'currency' });
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isFull = fields.length >= MAX_ITEM_COUNT;

  function addItem(item: ItemValues) {
    if (fields.length === 0) {
      clearErrors('items');
    }
    append(item, { shouldFocus: false });
    setExpandedIndex(fields.length);
  }

  const removeItem = useCallback(
    (index: number) => {
      const item = getValues(`items.${index}`);
      function restoreItem() {
        if (getValues('items').length < MAX_ITEM_COUNT) {
          setExpandedIndex(null);
          insert(index, item, { shouldFocus: false });
        }
      }
      setExpandedIndex(null);
      remove(index);
      showToast(`${getItemTitle(item.description) || 'Item'} removed`, {
        tone: 'info',
        action: { label: 'Undo', onPress: restoreItem },
      });
    },
    [getValues, insert, remove],
  );

  return (
    <FormSection title={fields.length ? `Items · ${fields.length}` : 'Items'}>
      <RowGroup>
        {fields.map(({ id }, index) => (
          <ItemLine
            key={id}
            control={control}
            index={index}
            currency={currency}
            isExpanded={index === expandedIndex}
            onExpand={setExpandedIndex}
            onRemove={removeItem}
          />
        ))}
        {isFull ? (
          <ListRow
            title={`${MAX_ITEM_COUNT} items is the maximum`}
            titleColor="tertiary"
          />
        ) : (
          <ListRow
            leading={<Icon name="plus-circle-outline" color="brand" />}
            title="Add item"
            titleColor="brand"
            accessibilityLabel="Add item"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      <ItemsError control={control} />
      <ProductPickerSheet
        title="Add item"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        currency={currency}
        onSelect={product => addItem(createProductItem(product))}
        onFreeText={text => addItem(createCustomItem(text))}
      />
    </FormSection>
  );
}
