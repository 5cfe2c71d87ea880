import { useState } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Field,
  Icon,
  Text,
  Touchable,
  useFieldStyles,
} from 'src/components/common';
import {
  FEEDBACK_LABELS,
  type FeedbackValues,
} from 'src/components/screens/feedback/FeedbackForm/schema';
import { ProductPickerSheet } from 'src/components/screens/shared/ProductPickerSheet';
import { spacing } from 'src/theme';

export function ProductField({
  form: { control, setValue },
}: {
  form: UseFormReturn<FeedbackValues>;
}) {
  const fieldStyles = useFieldStyles();
  const { field, fieldState } = useController({ control, name: 'productId' });
  const productName = useWatch({ control, name: 'productName' });
  const [isOpen, setIsOpen] = useState(false);
  const label = FEEDBACK_LABELS.productId;
  const valueText = productName || 'Choose a product';
  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[
          fieldStyles.box,
          styles.box,
          isOpen && fieldStyles.focused,
          fieldState.invalid && fieldStyles.invalid,
        ]}
      >
        <Text
          variant="body"
          numberOfLines={1}
          style={[fieldStyles.value, !productName && fieldStyles.placeholder]}
        >
          {valueText}
        </Text>
        <Icon name="chevron-down" size="md" />
      </Touchable>
      <ProductPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={({ id, name }) => {
          setValue('productName', name);
          field.onChange(id);
        }}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
