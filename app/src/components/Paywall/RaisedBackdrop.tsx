import { Landscape } from '../Artwork/Landscape';
import { SCENE } from '../Artwork/scene-geometry';

const CROPPED_SKY_HEIGHT = 125;

/** The backdrop with less sky, which keeps the buck's head above a tall panel. */
export function RaisedBackdrop() {
    const height = SCENE.height - CROPPED_SKY_HEIGHT;
    return <Landscape viewBox={`${SCENE.left} ${CROPPED_SKY_HEIGHT} ${SCENE.width} ${height}`} />;
}
