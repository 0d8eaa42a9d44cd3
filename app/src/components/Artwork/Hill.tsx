import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

interface HillProps {
    path: string;
    crestY: number;
    crestColor: string;
    /** The distance below `crestY` at which the fill reaches `footColor`. */
    fadeHeight: number;
    footColor: string;
}

export function Hill({ path, crestY, crestColor, fadeHeight, footColor }: HillProps) {
    const gradientId = useId();
    return (
        <>
            <Defs>
                <LinearGradient
                    id={gradientId}
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    y1={crestY}
                    x2={0}
                    y2={crestY + fadeHeight}
                >
                    <Stop offset={0} stopColor={crestColor} />
                    <Stop offset={1} stopColor={footColor} />
                </LinearGradient>
            </Defs>
            <Path d={path} fill={`url(#${gradientId})`} />
        </>
    );
}
