import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, TextField } from 'src/components/common';
import {
  ITEM_LABELS,
  MAX_DESCRIPTION_LENGTH,
  type QuoteValues,
} from 'src/components/screens/quotations/QuoteBuilder/schema';
import { spacing } from 'src/theme';

const MIN_NUMBER_FIELD_WIDTH = 88;
const MIN_PRICE_FIELD_WIDTH = 116;

interface ItemFieldsProps {
  control: Control<QuoteValues>;
  index: number;
  onDone(): void;
  onRemove(): void;
}

export function ItemFields({
  control,
  index,
  onDone,
  onRemove,
}: ItemFieldsProps) {
  return (
    <View style={styles.fields}>
      <View style={styles.numbers}>
        <View style={styles.number}>
          <TextField
            control={control}
            name={`items.${index}.qty`}
            label={ITEM_LABELS.qty}
            variant="decimal"
          />
        </View>
        <View style={styles.price}>
          <TextField
            control={control}
            name={`items.${index}.unitPrice`}
            label={ITEM_LABELS.unitPrice}
            variant="decimal"
          />
        </View>
        <View style={styles.number}>
          <TextField
            control={control}
            name={`items.${index}.discountPct`}
            label={ITEM_LABELS.discountPct}
            variant="decimal"
            placeholder="0"
            suffix="%"
          />
        </View>
      </View>
      <TextField
        control={control}
        name={`items.${index}.description`}
        label={ITEM_LABELS.description}
        variant="multiline"
        isCompact
        placeholder="The first line is the item's title"
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <ButtonRow>
        <Button
          size="sm"
          variant="dangerOutline"
          label="Remove"
          onPress={onRemove}
        />
        <Button size="sm" variant="secondary" label="Done" onPress={onDone} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  number: { flexGrow: 1, flexBasis: MIN_NUMBER_FIELD_WIDTH },
  price: { flexGrow: 1, flexBasis: MIN_PRICE_FIELD_WIDTH },
});
