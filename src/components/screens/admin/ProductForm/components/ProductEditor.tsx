import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import {
  Button,
  ConfirmSheet,
  DraftBanner,
  FormScreen,
  IconButton,
  ListRow,
  RowGroup,
  ScreenHeader,
  Switch,
  TextField,
} from 'src/components/common';
import { PRODUCT_LABELS } from 'src/components/screens/admin/ProductForm/schema';
import { useProductForm } from 'src/components/screens/admin/ProductForm/useProductForm';
import { RegionalField } from 'src/components/screens/admin/RegionalField';
import type { Product } from 'src/networking/products';

interface ProductEditorProps {
  title: string;
  product?: Product;
  currency: string;
}

export function ProductEditor({
  title,
  product,
  currency,
}: ProductEditorProps) {
  const { form, ...editor } = useProductForm(product, currency);
  const { control, setFocus } = form;
  const { field: activeField } = useController({ control, name: 'active' });
  const selectedCurrency = useWatch({ control, name: 'currency' });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <FormScreen
      header={
        <ScreenHeader
          title={title}
          variant="close"
          actions={
            product && (
              <IconButton
                icon="trash-can-outline"
                label="Delete product"
                color="danger"
                onPress={() => setIsConfirming(true)}
              />
            )
          }
        />
      }
      errorMessage={editor.errorMessage}
      footer={
        <Button
          label="Save product"
          isLoading={editor.isSubmitting}
          onPress={editor.submit}
        />
      }
    >
      {editor.hasRestoredDraft && (
        <DraftBanner onDiscard={editor.discardDraft} />
      )}
      <TextField
        control={control}
        name="name"
        label={PRODUCT_LABELS.name}
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('sku')}
      />
      <TextField
        control={control}
        name="sku"
        label={PRODUCT_LABELS.sku}
        hint="Your own code, different for each product."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('unitPrice')}
      />
      <TextField
        control={control}
        name="unitPrice"
        label={PRODUCT_LABELS.unitPrice}
        hint="Before tax."
        variant="decimal"
        suffix={selectedCurrency}
        returnKeyType="done"
      />
      <RegionalField
        kind="currency"
        control={control}
        name="currency"
        label={PRODUCT_LABELS.currency}
      />
      <RowGroup>
        <ListRow
          title={PRODUCT_LABELS.active}
          subtitle={
            activeField.value
              ? 'Offered in quotations and feedback.'
              : 'Hidden from quotations and feedback.'
          }
          subtitleLineCount={2}
          control={
            <Switch
              label={PRODUCT_LABELS.active}
              value={activeField.value}
              onChange={activeField.onChange}
            />
          }
        />
      </RowGroup>
      {product && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={`Delete ${product.name}?`}
          message="It leaves the catalogue. Quotations and feedback that name it stay as they are."
          confirmLabel="Delete"
          isLoading={editor.isDeleting}
          onConfirm={async () => {
            await editor.deleteProduct(product.id);
            setIsConfirming(false);
          }}
        />
      )}
    </FormScreen>
  );
}
