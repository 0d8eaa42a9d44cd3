import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../theme';
import buck from './buck.json';
import { BuckShapes } from './BuckShapes';
import { Hill } from './Hill';
import { SCENE_COLORS } from './scene-colors';
import { getScenePaths } from './scene-geometry';
import { Sky } from './Sky';

/** Ridges with mist in the draws and a buck on the near slope, cropped to fill the parent. */
export const Landscape = memo(function Landscape({ viewBox }: { viewBox: string }) {
    const { scheme } = usePalette();
    const colors = SCENE_COLORS[scheme];
    const paths = getScenePaths();
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
                <Sky colors={colors} isNight={scheme === 'dark'} />
                {paths.ridges.map((ridge, index) => (
                    <Hill
                        key={ridge.crestY}
                        {...ridge}
                        crestColor={colors.ridges[index]}
                        fadeHeight={130}
                        footColor={colors.mist}
                    />
                ))}
                <Path d={paths.pines} fill={colors.slope[0]} />
                <G transform="translate(-74 180) scale(0.57)">
                    <BuckShapes shapes={buck.body} paints={colors.buck} />
                    <G transform="translate(92 110) scale(0.5)">
                        <BuckShapes shapes={buck.head} paints={colors.buck} />
                    </G>
                </G>
                <Hill
                    path={paths.slope}
                    crestY={440}
                    crestColor={colors.slope[0]}
                    fadeHeight={400}
                    footColor={colors.slope[1]}
                />
            </Svg>
        </View>
    );
});
