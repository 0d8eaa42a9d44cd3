import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import buck from './buck.json';
import { BuckShapes } from './BuckShapes';
import emblem from './emblem.json';

/** The round Leeside mark. `npm run icons` renders the app icons from the same two JSON files. */
export function Emblem({ size }: { size: number }) {
    const clipId = useId();
    const { radius, outlineWidth, paints, scenery, wind } = emblem;
    const outlineRadius = radius - outlineWidth / 2;
    return (
        <View aria-hidden>
            <Svg
                width={size}
                height={size}
                viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}
            >
                <Defs>
                    <ClipPath id={clipId}>
                        <Circle r={outlineRadius} />
                    </ClipPath>
                </Defs>
                <G clipPath={`url(#${clipId})`}>
                    {scenery.map(({ name, d, fill }) => (
                        <Path key={name} d={d} fill={fill} />
                    ))}
                    <Path {...wind} fill="none" stroke={paints.marking} strokeLinecap="round" />
                </G>
                <BuckShapes shapes={[...buck.bust, ...buck.head]} paints={paints} />
                <Circle
                    r={outlineRadius}
                    fill="none"
                    stroke={paints.coat}
                    strokeWidth={outlineWidth}
                />
            </Svg>
        </View>
    );
}
