import { useState } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';

import { PickerField } from 'src/components/common';
import {
  FEEDBACK_LABELS,
  type FeedbackValues,
} from 'src/components/screens/feedback/FeedbackForm/schema';
import { ProductPickerSheet } from 'src/components/screens/shared/ProductPickerSheet';

export function ProductField({
  form: { control, setValue },
}: {
  form: UseFormReturn<FeedbackValues>;
}) {
  const { field, fieldState } = useController({ control, name: 'productId' });
  const productName = useWatch({ control, name: 'productName' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={FEEDBACK_LABELS.productId}
        valueText={productName}
        placeholder="Choose a product"
        errorMessage={fieldState.error?.message}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <ProductPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={({ id, name }) => {
          setValue('productName', name);
          field.onChange(id);
        }}
      />
    </>
  );
}
