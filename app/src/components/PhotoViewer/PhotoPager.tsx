import { useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoPagerProps {
    photoIds: string[];
    index: number;
    /** A drag then moves the photo instead of turning the page. */
    isZoomed: boolean;
    onChange: (index: number) => void;
    onZoomChange: (isZoomed: boolean) => void;
}

export function PhotoPager({ photoIds, index, isZoomed, onChange, onZoomChange }: PhotoPagerProps) {
    const { width, height: windowHeight } = useWindowDimensions();
    const [height, setHeight] = useState(windowHeight);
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
            // After a rotation, the old scroll offset would belong to another photo.
            key={width}
            ref={listRef}
            horizontal
            pagingEnabled
            scrollEnabled={!isZoomed}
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
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            onScroll={({ nativeEvent }) => reportOffset(nativeEvent.contentOffset.x)}
            renderItem={({ item }) => (
                <ZoomablePhoto
                    photoId={item}
                    viewport={{ width, height }}
                    isZoomed={isZoomed && item === photoIds[index]}
                    onZoomChange={onZoomChange}
                />
            )}
        />
    );
}
