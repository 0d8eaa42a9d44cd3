import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Button, Icon, Touchable } from '../Common';
import { PhotoImage } from './PhotoImage';
import { createStyles } from './style';
import type { LocalYear } from './useTimeline';

const INITIAL_PHOTO_COUNT = 12;
const PAGE_PHOTO_COUNT = 48;

const SYNC_BADGES = {
    pending: { icon: 'cloud-upload-outline', labelSuffix: ', waiting to send' },
    refused: { icon: 'alert-circle-outline', labelSuffix: ', not accepted' },
} as const;

interface PhotoGridProps {
    year: LocalYear;
    onOpen: (photoId: string) => void;
}

/** One year's photos. It sits in a ScrollView, so it mounts them a page at a time. */
export function PhotoGrid({ year: { year, photos }, onOpen }: PhotoGridProps) {
    const styles = useStyles(createStyles);
    const [shownCount, setShownCount] = useState(INITIAL_PHOTO_COUNT);
    const nextPageCount = Math.min(PAGE_PHOTO_COUNT, photos.length - shownCount);

    return (
        <>
            <View style={styles.tileGrid}>
                {photos.slice(0, shownCount).map(({ id, syncState }, index) => {
                    const badge = syncState && SYNC_BADGES[syncState];
                    return (
                        <View key={id} style={styles.tileCell}>
                            <Touchable
                                aria-label={`Photo ${index + 1} of ${year}${badge?.labelSuffix ?? ''}`}
                                onPress={() => onOpen(id)}
                            >
                                <PhotoImage photoId={id} style={styles.tile} />
                                {badge && (
                                    <View style={styles.tileCorner}>
                                        <View style={styles.tileBadge}>
                                            <Icon name={badge.icon} size={18} color="onControl" />
                                        </View>
                                    </View>
                                )}
                            </Touchable>
                        </View>
                    );
                })}
            </View>
            {nextPageCount > 0 && (
                <Button
                    variant="secondary"
                    title={`Show ${nextPageCount} more`}
                    onPress={() => setShownCount(shownCount + nextPageCount)}
                />
            )}
        </>
    );
}
