import { useState } from 'react';
import { View } from 'react-native';
import type { BillingService } from '../../services/billing.service';
import { useStyles } from '../../theme';
import { Button, ErrorNotice, Loading, Notice, Typography } from '../Common';
import { ProductPicker } from './ProductPicker';
import { createStyles } from './style';
import { useProducts } from './useProducts';
import { usePurchase } from './usePurchase';

/** The store's products, with the buttons that buy and restore them. */
export function Offer({ billing }: { billing: BillingService }) {
    const styles = useStyles(createStyles);
    const { products, isLoading, loadProducts } = useProducts(billing);
    const { pendingReceipt, errorMessage, isRunning, ...actions } = usePurchase(billing);
    const [selectedId, setSelectedId] = useState<string>();
    const product = products.find(({ id }) => id === selectedId) ?? products.at(0);

    if (pendingReceipt !== undefined) {
        return (
            <>
                <Notice
                    tone="info"
                    icon="cloud-sync-outline"
                    message="Your purchase went through. Pro turns on by itself as soon as Leeside reaches the server."
                />
                <Button
                    title="Try now"
                    loading={isRunning}
                    onPress={() => actions.resubmitReceipt(pendingReceipt)}
                />
            </>
        );
    }
    if (isLoading) {
        return (
            <View style={styles.loadingOffer}>
                <Loading message="Getting prices" />
            </View>
        );
    }
    if (!product) {
        return (
            <>
                <Notice
                    icon="cloud-off-outline"
                    message="Can’t get prices from the store. Subscribing needs a connection."
                />
                <Button title="Try again" onPress={loadProducts} />
            </>
        );
    }
    return (
        <>
            <ProductPicker products={products} selectedId={product.id} onSelect={setSelectedId} />
            <ErrorNotice message={errorMessage} />
            <Button
                title="Subscribe"
                loading={isRunning}
                onPress={() => actions.buyProduct(product.id)}
            />
            <Typography variant="caption" color="text" align="center">
                Renews at {product.displayPrice} a {product.period} until you cancel.
            </Typography>
            <Button
                variant="link"
                title="Restore purchase"
                disabled={isRunning}
                onPress={actions.restorePurchase}
                style={styles.linkButton}
            />
        </>
    );
}
