import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProductEditorPage } from '@/components/features/products/editor/ProductEditorPage';

export default function ProductRoute(): ReactNode {
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return <ProductEditorPage productId={productId} />;
}
