import { Landscape } from './Landscape';
import { SCENE } from './scene-geometry';

/** The landscape behind a whole screen. A wide window reveals more of it at the sides. */
export function Backdrop() {
    return <Landscape viewBox={`${SCENE.left} 0 ${SCENE.width} ${SCENE.height}`} />;
}
