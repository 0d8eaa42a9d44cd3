import type { StandSuggestion } from '@leeside/core/terrain';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { ScoreSummary } from '../../CellExplanation';
import { Button, ModalCard, Tag, Typography } from '../../Common';
import { createStyles } from '../style';

interface SuggestionModalProps {
    suggestion: StandSuggestion;
    /** Omitted where the user cannot place a stand. */
    onPlaceStand?: () => void;
    onClose: () => void;
}

export function SuggestionModal({ suggestion, onPlaceStand, onClose }: SuggestionModalProps) {
    const styles = useStyles(createStyles);
    const footer = onPlaceStand && (
        <Button title="Place a stand here" icon="map-marker-plus" onPress={onPlaceStand} />
    );
    return (
        <ModalCard title={suggestion.name} onClose={onClose} footer={footer}>
            <ScoreSummary
                score={Math.round(suggestion.score)}
                summary="Suggested stand site"
                caption="Average score on its good winds"
            />
            <Typography>{suggestion.reason}</Typography>
            <Typography variant="label">Winds that work here</Typography>
            <View style={styles.wrappingRow}>
                {suggestion.goodWinds.map((wind) => (
                    <Tag key={wind} label={wind} />
                ))}
            </View>
        </ModalCard>
    );
}
