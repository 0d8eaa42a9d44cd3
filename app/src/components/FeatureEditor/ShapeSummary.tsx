import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useStyles } from '../../theme';
import { Typography } from '../Common';
import { describeFeature, FEATURE_KIND_EFFECTS, FEATURE_KIND_NOUNS } from '../Features';
import { createStyles } from './style';
import type { FeatureFormState } from './useFeatureForm';

function getHint({ kind, geometry }: FeatureFormState): string {
    const vertexNoun = kind === 'trail' ? 'point' : 'corner';
    if (geometry) {
        return `Tap the map to add a ${vertexNoun}. Hold and drag one to move it, or tap to remove it.`;
    }
    const step =
        kind === 'trail'
            ? 'Tap along it, end to end.'
            : 'Tap each corner in order, all the way around.';
    return `${step} ${FEATURE_KIND_EFFECTS[kind]}`;
}

/** The live length or area, above either the next step or the reason that the shape is invalid. */
export function ShapeSummary({ featureForm }: { featureForm: FeatureFormState }) {
    const { kind, geometry, geometryError } = featureForm;
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    return (
        <View aria-live="polite">
            <Typography variant="modalTitle">
                {geometry
                    ? describeFeature({ kind, geometry }, units)
                    : `Draw a ${FEATURE_KIND_NOUNS[kind]}`}
            </Typography>
            <Typography
                variant="chip"
                color={geometryError ? 'danger' : 'caption'}
                style={styles.hint}
            >
                {geometryError ?? getHint(featureForm)}
            </Typography>
        </View>
    );
}
