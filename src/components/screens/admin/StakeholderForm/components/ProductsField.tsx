import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import {
  Field,
  Icon,
  IconButton,
  ListRow,
  RowGroup,
} from 'src/components/common';
import {
  STAKEHOLDER_LABELS,
  type StakeholderValues,
} from 'src/components/screens/admin/StakeholderForm/schema';
import { ProductPickerSheet } from 'src/components/screens/shared/ProductPickerSheet';
import type { ProductReference } from 'src/networking/stakeholders';

export function ProductsField({
  control,
}: {
  control: Control<StakeholderValues>;
}) {
  const { field, fieldState } = useController({ control, name: 'products' });
  const [isChoosing, setIsChoosing] = useState(false);
  const products = field.value;
  const selectedIds = products.map(({ id }) => id);

  function toggleProduct({ id, name }: ProductReference) {
    field.onChange(
      selectedIds.includes(id)
        ? products.filter(product => product.id !== id)
        : [...products, { id, name }],
    );
  }

  return (
    <Field
      label={STAKEHOLDER_LABELS.products}
      hint="They get every complaint and feature request for these products."
      errorMessage={fieldState.error?.message}
    >
      <RowGroup>
        {products.map(product => (
          <ListRow
            key={product.id}
            leading={<Icon name="package-variant-closed" color="tertiary" />}
            title={product.name}
            control={
              <IconButton
                icon="close"
                label={`Remove ${product.name}`}
                onPress={() => toggleProduct(product)}
              />
            }
          />
        ))}
        <ListRow
          leading={<Icon name="plus-circle-outline" color="brand" />}
          title="Add products"
          titleColor="brand"
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <ProductPickerSheet
        title="Choose products"
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        selectedIds={selectedIds}
        onSelect={toggleProduct}
      />
    </Field>
  );
}
