import { memo } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import { Touchable } from 'src/components/common';
import { ItemSummary } from 'src/components/screens/quotations/ItemSummary';
import { getItemTitle } from 'src/components/screens/quotations/quotationLabels';
import { parseTypedLine } from 'src/components/screens/quotations/QuoteBuilder/quoteValues';
import {
  ITEM_FIELD_NAMES,
  type QuoteValues,
} from 'src/components/screens/quotations/QuoteBuilder/schema';

import { ItemFields } from './ItemFields';

interface ItemLineProps {
  control: Control<QuoteValues>;
  index: number;
  currency: string;
  isExpanded: boolean;
  /** `null` collapses every line. */
  onExpand(index: number | null): void;
  onRemove(index: number): void;
}

function ItemLineView({
  control,
  index,
  currency,
  isExpanded,
  onExpand,
  onRemove,
}: ItemLineProps) {
  const name = ITEM_FIELD_NAMES.map(
    field => `items.${index}.${field}` as const,
  );
  // An exact match, because the path `items.1` is a prefix of `items.10`.
  const subscription = { control, name, exact: true };
  const [description = '', qty = '', unitPrice = '', discountPct = ''] =
    useWatch(subscription);
  const { errors } = useFormState(subscription);
  const errorMessage = ITEM_FIELD_NAMES.map(
    field => errors.items?.[index]?.[field]?.message,
  ).find(Boolean);

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        feedback="highlight"
        onPress={() => onExpand(isExpanded ? null : index)}
      >
        <ItemSummary
          title={getItemTitle(description) || 'New item'}
          line={parseTypedLine({ qty, unitPrice, discountPct })}
          currency={currency}
          errorMessage={isExpanded ? undefined : errorMessage}
        />
      </Touchable>
      {isExpanded && (
        <ItemFields
          control={control}
          index={index}
          onDone={() => onExpand(null)}
          onRemove={() => onRemove(index)}
        />
      )}
    </>
  );
}

/** A summary row that expands into the item's fields. */
export const ItemLine = memo(ItemLineView);
