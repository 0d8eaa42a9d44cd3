import type { ItemChoice, PlanEntry, WindSuggester } from '@leeside/core/map-import';
import { formatWindList } from '@leeside/core/score';
import { View } from 'react-native';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStyles } from '../../../theme';
import { Icon, Touchable, Typography } from '../../Common';
import { FeatureBadge } from '../../Features';
import { STAND_TYPE_LABELS } from '../../Stands/labels';
import { BADGE_SIZE, createStyles } from '../style';
import { isSelectable } from './groups';
import { describeShape, WIND_BASIS_LABELS } from './review-text';
import { useWindSuggestion } from './useWindSuggestion';

const CHECKBOX_SIZE = 28;

function KindBadge({ kind, isSaved }: Pick<ItemChoice, 'kind'> & { isSaved: boolean }) {
    const styles = useStyles(createStyles);
    if (kind !== null && kind !== 'stand') return <FeatureBadge kind={kind} size={BADGE_SIZE} />;
    const idleIcon = kind === null ? 'vector-polygon' : 'map-marker-outline';
    return (
        <View style={[styles.badge, isSaved && styles.standBadge]}>
            <Icon name={isSaved ? 'ladder' : idleIcon} color={isSaved ? 'onControl' : 'caption'} />
        </View>
    );
}

function CheckboxIcon({ choice, leftOutReason }: PlanEntry) {
    if (!choice.isIncluded) {
        return <Icon name="checkbox-blank-outline" color="border" size={CHECKBOX_SIZE} />;
    }
    if (leftOutReason) return <Icon name="lock-outline" color="warning" size={CHECKBOX_SIZE} />;
    return <Icon name="checkbox-marked" color="selection" size={CHECKBOX_SIZE} />;
}

interface EntryRowProps {
    entry: PlanEntry;
    suggestWinds: WindSuggester;
    onOpen: () => void;
    onToggle: () => void;
}

export function EntryRow({ entry, suggestWinds, onOpen, onToggle }: EntryRowProps) {
    const { item, choice, leftOutReason } = entry;
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    const isSavedStand = choice.kind === 'stand' && !leftOutReason;
    const needsWinds = isSavedStand && choice.goodWinds.length === 0;
    const suggestion = useWindSuggestion(item, suggestWinds, needsWinds);
    const description = isSavedStand
        ? `${STAND_TYPE_LABELS[choice.standType]} · ${formatWindList(suggestion?.winds ?? choice.goodWinds)}`
        : describeShape(item, choice, units);

    return (
        <View style={styles.entry}>
            <Touchable onPress={onOpen} style={styles.entryBody}>
                <KindBadge kind={choice.kind} isSaved={!leftOutReason} />
                <View style={styles.fill}>
                    <Typography variant="label" numberOfLines={2}>
                        {choice.name}
                    </Typography>
                    {description ? <Typography variant="caption">{description}</Typography> : null}
                    {suggestion && (
                        <Typography variant="caption" color="heading">
                            {WIND_BASIS_LABELS[suggestion.basis]}
                        </Typography>
                    )}
                    {choice.isIncluded && leftOutReason ? (
                        <Typography variant="caption" color="warning">
                            {leftOutReason}
                        </Typography>
                    ) : null}
                </View>
            </Touchable>
            {isSelectable(entry) && (
                <Touchable
                    role="checkbox"
                    aria-label={`Import ${choice.name}`}
                    aria-checked={choice.isIncluded}
                    onPress={onToggle}
                    style={styles.entryToggle}
                >
                    <CheckboxIcon {...entry} />
                </Touchable>
            )}
        </View>
    );
}
