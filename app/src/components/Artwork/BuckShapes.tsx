import { Path } from 'react-native-svg';

interface BuckShapesProps {
    /** A part of buck.json. The origin of `head` and `bust` is the top of the skull. */
    shapes: readonly { name: string; paint: string; d: string }[];
    /** The color of each `paint`. */
    paints: Record<string, string>;
}

export function BuckShapes({ shapes, paints }: BuckShapesProps) {
    return shapes.map(({ name, paint, d }) => <Path key={name} d={d} fill={paints[paint]} />);
}
