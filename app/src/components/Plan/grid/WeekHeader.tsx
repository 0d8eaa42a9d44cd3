import { formatDate, type LocalDate } from '@leeside/core/time';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Typography } from '../../Common';
import { createStyles, MAX_GRID_FONT_SCALE } from './style';
import { useGridOverhang } from './useGridOverhang';

export function WeekHeader({ title, dates }: { title: string | undefined; dates: LocalDate[] }) {
    const styles = useStyles(createStyles);
    const overhang = useGridOverhang();
    return (
        <View style={[styles.stickyHeader, overhang]}>
            <View style={styles.header}>
                {title ? (
                    <Typography
                        role="heading"
                        variant="cardTitle"
                        numberOfLines={1}
                        style={styles.propertyName}
                    >
                        {title}
                    </Typography>
                ) : null}
                {/* Each cell's label names its day. */}
                <View aria-hidden style={styles.days}>
                    {dates.map((date) => (
                        <View key={date} style={styles.day}>
                            <Typography variant="chip" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                                {formatDate(date, 'weekday')}
                            </Typography>
                            <Typography
                                variant="caption"
                                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                            >
                                {new Date(date).getUTCDate()}
                            </Typography>
                        </View>
                    ))}
                </View>
            </View>
        </View>
    );
}
