import { useCallback, useEffect, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { BillingService, Product } from '../../services/billing.service';

/** `products` is empty while loading, and if the store fails or lists nothing. */
export function useProducts(billing: BillingService) {
    const [products, setProducts] = useState<Product[]>();
    const { runAction, isRunning, errorMessage } = useAsyncAction();

    const loadProducts = useCallback(
        () => runAction(async () => setProducts(await billing.getProducts())),
        [billing, runAction]
    );
    useEffect(loadProducts, [loadProducts]);

    const isLoading = isRunning || (!products && !errorMessage);
    return { products: products ?? [], isLoading, loadProducts };
}
