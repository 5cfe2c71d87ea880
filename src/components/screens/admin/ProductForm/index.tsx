import { useState } from 'react';

import { RecordView } from 'src/components/common';
import { useOrganizationRecord } from 'src/hooks/organization';
import { useProduct } from 'src/hooks/products';
import type { Product } from 'src/networking/products';
import type { ScreenProps } from 'src/routes/types';

import { ProductEditor } from './components/ProductEditor';

const NEW_TITLE = 'New product';
const EDIT_TITLE = 'Edit product';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>) {
  const productId = route.params?.productId;
  return productId ? (
    <ExistingProductForm productId={productId} />
  ) : (
    <NewProductForm />
  );
}

function NewProductForm() {
  return (
    <RecordView
      state={useOrganizationRecord()}
      title={NEW_TITLE}
      missingTitle="Company not found"
    >
      {({ currency }) => (
        <ProductEditor title={NEW_TITLE} currency={currency} />
      )}
    </RecordView>
  );
}

function ExistingProductForm({ productId }: { productId: string }) {
  const state = useProduct(productId);
  // The editor stays on screen while it closes after a deletion.
  const [product, setProduct] = useState<Product | undefined>(state.record);
  if (state.record && state.record !== product) {
    setProduct(state.record);
  }
  return (
    <RecordView
      state={product ? { ...state, record: product, isMissing: false } : state}
      title={EDIT_TITLE}
      missingTitle="Product not found"
    >
      {record => (
        <ProductEditor
          title={EDIT_TITLE}
          product={record}
          currency={record.currency}
        />
      )}
    </RecordView>
  );
}
