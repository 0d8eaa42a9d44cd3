import type { LimitName } from '@leeside/core/limits';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon, Typography, type IconName } from '../Common';
import { createStyles } from './style';

const BENEFITS: readonly { limit: LimitName; icon: IconName; text: string }[] = [
    { limit: 'properties', icon: 'vector-polygon', text: 'Unlimited properties' },
    { limit: 'stands', icon: 'ladder', text: 'Unlimited stands' },
    { limit: 'runs', icon: 'radar', text: 'Unlimited scouting runs' },
    { limit: 'satellite', icon: 'satellite-variant', text: 'The full satellite map' },
];

export function Benefits({ highlightedLimit }: { highlightedLimit?: LimitName }) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.benefits}>
            {BENEFITS.map(({ limit, icon, text }) => {
                const isHighlighted = limit === highlightedLimit;
                return (
                    <View key={limit} style={styles.benefit}>
                        <View style={[styles.benefitIcon, isHighlighted && styles.highlightedIcon]}>
                            <Icon
                                name={icon}
                                size={20}
                                color={isHighlighted ? 'onControl' : 'heading'}
                            />
                        </View>
                        <Typography variant={isHighlighted ? 'label' : 'body'} style={styles.fill}>
                            {text}
                        </Typography>
                    </View>
                );
            })}
        </View>
    );
}
