import { Landscape } from './Landscape';
import { SCENE } from './scene-geometry';

/** The band of the landscape that holds the buck, for a card. It fills its parent. */
export function LandscapePicture() {
    return <Landscape viewBox={`${SCENE.left} 135 ${SCENE.width} 300`} />;
}
