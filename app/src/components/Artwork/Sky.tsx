import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { SceneColors } from './scene-colors';
import { DISC, getScenePaths, SCENE } from './scene-geometry';

const HORIZON_Y = 300;

const CLOUD_PATH =
    'M60 204h92M104 216h110M-170 186h70M-210 198h74M300 160h130M350 173h120M-480 170h140M-520 183h110';

const GEESE_PATH =
    'M108 176q5-4 8 1q4-5 9-2M130 165q4-3 7 1q3-4 7-2M136 184q4-3 6 1q3-4 7-2M151 157q3-3 5 1q3-4 6-2';

export function Sky({ colors, isNight }: { colors: SceneColors; isNight: boolean }) {
    const skyId = useId();
    const glowId = useId();
    return (
        <>
            <Defs>
                <LinearGradient
                    id={skyId}
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    y1={0}
                    x2={0}
                    y2={HORIZON_Y}
                >
                    {colors.sky.map((color, index) => (
                        <Stop
                            key={color}
                            offset={index / (colors.sky.length - 1)}
                            stopColor={color}
                        />
                    ))}
                </LinearGradient>
                <RadialGradient id={glowId}>
                    <Stop
                        offset={0.25}
                        stopColor={colors.glow}
                        stopOpacity={isNight ? 0.4 : 0.85}
                    />
                    <Stop offset={0.55} stopColor={colors.glow} stopOpacity={isNight ? 0.1 : 0.3} />
                    <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Rect
                x={SCENE.left}
                width={SCENE.width}
                height={SCENE.height}
                fill={`url(#${skyId})`}
            />
            {isNight ? (
                <Path d={getScenePaths().stars} fill={colors.skyDetail} opacity={0.55} />
            ) : (
                <Path
                    d={GEESE_PATH}
                    fill="none"
                    stroke={colors.skyDetail}
                    strokeWidth={1.3}
                    strokeLinecap="round"
                />
            )}
            <Circle cx={DISC.x} cy={DISC.y} r={DISC.radius * 3} fill={`url(#${glowId})`} />
            <Circle cx={DISC.x} cy={DISC.y} r={DISC.radius} fill={colors.disc} />
            <Path
                d={CLOUD_PATH}
                fill="none"
                stroke={colors.cloud}
                strokeOpacity={0.45}
                strokeWidth={6}
                strokeLinecap="round"
            />
        </>
    );
}
