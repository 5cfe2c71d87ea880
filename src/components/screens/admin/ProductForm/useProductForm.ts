import { showErrorToast, showToast } from 'src/components/common';
import { useDeleteProduct, useSaveProduct } from 'src/hooks/products';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import { type DraftedForm, useDraftedForm } from 'src/hooks/useDraftedForm';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';
import type { Product } from 'src/networking/products';
import { formatPriceInput } from 'src/utils/decimals';

import { PRODUCT_LABELS, productSchema, type ProductValues } from './schema';

interface ProductForm extends DraftedForm<ProductValues>, FormSubmission {
  deleteProduct(productId: string): Promise<void>;
  isDeleting: boolean;
}

/** Edits `product`, or creates one in `currency` without it. */
export function useProductForm(
  product: Product | undefined,
  currency: string,
): ProductForm {
  const closeScreen = useCloseScreen();
  const saving = useSaveProduct();
  const deletion = useDeleteProduct();
  const draftedForm = useDraftedForm<ProductValues>({
    formKey: `product.${product?.id ?? 'new'}`,
    schema: productSchema,
    initialValues: {
      name: product?.name ?? '',
      sku: product?.sku ?? '',
      unitPrice: product ? formatPriceInput(product.unitPrice) : '',
      currency,
      active: product?.active ?? true,
    },
  });

  function closeForm(message: string): void {
    draftedForm.removeDraft();
    showToast(message);
    closeScreen();
  }

  async function saveProduct(values: ProductValues): Promise<void> {
    await saving.mutateAsync({ ...values, id: product?.id });
    closeForm(product ? 'Product saved' : 'Product added');
  }

  async function deleteProduct(productId: string): Promise<void> {
    try {
      await deletion.mutateAsync(productId);
      closeForm('Product deleted');
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    ...draftedForm,
    ...useFormSubmit(draftedForm.form, PRODUCT_LABELS, saveProduct),
    deleteProduct,
    isDeleting: deletion.isPending,
  };
}
