import { View } from 'react-native';
import type { Product } from '../../services/billing.service';
import { useStyles } from '../../theme';
import { Icon, Touchable, Typography } from '../Common';
import { createStyles } from './style';

const PERIOD_LABELS: Record<Product['period'], string> = { month: 'Monthly', year: 'Yearly' };

interface ProductPickerProps {
    products: Product[];
    selectedId: string;
    onSelect: (productId: string) => void;
}

export function ProductPicker({ products, selectedId, onSelect }: ProductPickerProps) {
    const styles = useStyles(createStyles);
    return (
        <View role="radiogroup" aria-label="Subscription" style={styles.products}>
            {products.map(({ id, displayPrice, period }) => {
                const isSelected = id === selectedId;
                return (
                    <Touchable
                        key={id}
                        role="radio"
                        aria-label={`${PERIOD_LABELS[period]}, ${displayPrice}`}
                        aria-checked={isSelected}
                        onPress={() => onSelect(id)}
                        style={[styles.product, isSelected && styles.selectedProduct]}
                    >
                        <View style={styles.productHeading}>
                            <Typography variant="chip" color="heading">
                                {PERIOD_LABELS[period]}
                            </Typography>
                            <Icon
                                name={isSelected ? 'check-circle' : 'circle-outline'}
                                color={isSelected ? 'selection' : 'border'}
                            />
                        </View>
                        <Typography variant="number">{displayPrice}</Typography>
                    </Touchable>
                );
            })}
        </View>
    );
}
