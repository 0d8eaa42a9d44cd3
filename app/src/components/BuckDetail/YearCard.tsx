import type { Buck } from '@leeside/core/model';
import type { YearScore } from '@leeside/core/vault';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootNavigation } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Button, Card, ErrorNotice, SquareButton, Typography } from '../Common';
import { PhotoGrid, type LocalYear } from '../Vault';
import { ScoreRow } from './ScoreRow';
import { createStyles } from './style';
import { useYearActions } from './useYearActions';

interface YearCardProps {
    buck: Buck;
    year: LocalYear;
    onOpenPhoto: (photoId: string) => void;
}

export function YearCard({ buck, year, onOpenPhoto }: YearCardProps) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { removeEstimate, deleteYear } = useYearActions(year);
    const { runAction, errorMessage } = useAsyncAction();
    const canTape = buck.source === 'harvested' && year.scores.at(0)?.kind !== 'taped';

    const openTapeSheet = (buckYearId?: string) =>
        navigation.navigate('TapeSheet', { buckId: buck.id, year: year.year, buckYearId });

    const renderScoreAction = ({ kind, buckYearId }: YearScore) =>
        kind === 'taped' ? (
            <SquareButton
                variant="link"
                icon="pencil-outline"
                label="Edit tape sheet"
                onPress={() => openTapeSheet(buckYearId)}
            />
        ) : (
            <SquareButton
                variant="link"
                icon="close"
                label="Remove estimate"
                onPress={() => runAction(() => removeEstimate(buckYearId))}
            />
        );

    return (
        <Card>
            <View style={[styles.row, styles.yearHeader]}>
                <Typography variant="sectionTitle" style={styles.fill}>
                    {year.year}
                </Typography>
                {year.records.length > 0 && (
                    <SquareButton
                        variant="link"
                        icon="trash-can-outline"
                        label={`Delete ${year.year}`}
                        onPress={() => runAction(deleteYear)}
                    />
                )}
            </View>
            <ErrorNotice message={errorMessage} />
            {year.scores.map((score) => (
                <ScoreRow
                    key={score.kind + score.buckYearId}
                    score={score}
                    action={renderScoreAction(score)}
                />
            ))}
            {year.photos.length > 0 ? (
                <PhotoGrid year={year} onOpen={onOpenPhoto} />
            ) : (
                <Typography color="caption">No photos yet. Add some below.</Typography>
            )}
            {canTape && (
                <Button
                    variant="secondary"
                    icon="tape-measure"
                    title="Tape his rack"
                    onPress={openTapeSheet}
                />
            )}
        </Card>
    );
}
