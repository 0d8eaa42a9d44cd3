import type { WindMatch } from '@leeside/core/score';
import type { Palette } from '../../theme';

/** Returns SVG paint props. Bars are solid, half-filled or hollow, so color is not the only cue. */
export function getBarAppearance(windMatch: WindMatch, palette: Palette) {
    const color = palette.activeTab;
    if (windMatch === 'good') return { fill: color, stroke: color };
    if (windMatch === 'marginal') return { fill: color, fillOpacity: 0.4, stroke: color };
    return { fill: 'none', stroke: palette.onControl, strokeOpacity: 0.7 };
}
