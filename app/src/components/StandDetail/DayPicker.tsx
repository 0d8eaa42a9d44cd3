import type { BestHour } from '@leeside/core/score';
import { formatDate, formatRelativeDate, type LocalDate } from '@leeside/core/time';
import { ScrollView, View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon, type IconName, Touchable, Typography } from '../Common';
import { WIND_MATCH_LABELS } from '../Stands/labels';
import { createStyles } from './style';
import type { ForecastDay } from './useStandForecast';

interface DayPickerProps {
    days: readonly ForecastDay[];
    today: LocalDate;
    selectedDate: LocalDate;
    onSelect: (date: LocalDate) => void;
}

/** A day with no recommended hour displays `icon` in place of a score. */
function summarizeDay(bestHour: BestHour | null): { description: string; icon?: IconName } {
    if (!bestHour) return { description: 'No legal hour left', icon: 'weather-night' };
    if (bestHour.isRecommended) return { description: `Best score ${bestHour.score}` };
    return {
        description: WIND_MATCH_LABELS[bestHour.windMatch],
        icon: bestHour.windMatch === 'wrong' ? 'close' : 'help-circle-outline',
    };
}

/** The forecast days, each with its best score. */
export function DayPicker({ days, today, selectedDate, onSelect }: DayPickerProps) {
    const styles = useStyles(createStyles);
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Day"
            showsHorizontalScrollIndicator={false}
            style={styles.dayPicker}
            contentContainerStyle={styles.dayPickerContent}
        >
            {days.map(({ date, bestHour }) => {
                const isSelected = date === selectedDate;
                const color = isSelected ? 'chartBottom' : 'onControl';
                const { description, icon } = summarizeDay(bestHour);
                return (
                    <Touchable
                        key={date}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={`${formatRelativeDate(date, today)}. ${description}`}
                        onPress={() => onSelect(date)}
                        style={[styles.day, isSelected && styles.selectedDay]}
                    >
                        <Typography variant="caption" color={color}>
                            {date === today ? 'Today' : formatDate(date, 'weekday')}
                        </Typography>
                        <View style={styles.dayValue}>
                            {icon ? (
                                <Icon name={icon} size={20} color={color} />
                            ) : (
                                <Typography variant="cardTitle" color={color}>
                                    {bestHour?.score}
                                </Typography>
                            )}
                        </View>
                    </Touchable>
                );
            })}
        </ScrollView>
    );
}
