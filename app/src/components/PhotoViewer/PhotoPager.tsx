import { useEffect, useRef } from 'react';
import { FlatList, ScrollView, useWindowDimensions } from 'react-native';
import { useStyles } from '../../theme';
import { PhotoImage } from '../Vault';
import { createStyles } from './style';

/** A ScrollView pinches on iOS only. The zoom button works everywhere. */
const MAX_PINCH_SCALE = 4;

interface PhotoPagerProps {
    photoIds: string[];
    index: number;
    onChange: (index: number) => void;
}

export function PhotoPager({ photoIds, index, onChange }: PhotoPagerProps) {
    const styles = useStyles(createStyles);
    const { width, height } = useWindowDimensions();
    const listRef = useRef<FlatList<string>>(null);
    const scrolledIndex = useRef(index);

    useEffect(() => {
        // An index that came from a swipe is already in view, and scrolling would interrupt it.
        if (scrolledIndex.current === index) return;
        scrolledIndex.current = index;
        listRef.current?.scrollToIndex({ index, animated: false });
    }, [index]);

    function reportOffset(offset: number) {
        const nearestIndex = Math.round(offset / width);
        if (nearestIndex === scrolledIndex.current || !photoIds[nearestIndex]) return;
        scrolledIndex.current = nearestIndex;
        onChange(nearestIndex);
    }

    return (
        <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            data={photoIds}
            initialScrollIndex={index}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_data, itemIndex) => ({
                index: itemIndex,
                length: width,
                offset: width * itemIndex,
            })}
            onScroll={({ nativeEvent }) => reportOffset(nativeEvent.contentOffset.x)}
            renderItem={({ item }) => (
                <ScrollView
                    maximumZoomScale={MAX_PINCH_SCALE}
                    alwaysBounceVertical={false}
                    style={{ width }}
                >
                    <PhotoImage
                        photoId={item}
                        size="full"
                        contentFit="contain"
                        style={[styles.photo, { height }]}
                    />
                </ScrollView>
            )}
        />
    );
}
