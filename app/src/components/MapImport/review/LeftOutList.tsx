import type { SkippedItem } from '@leeside/core/map-import';
import { formatNumber } from '@leeside/core/units';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useStyles } from '../../../theme';
import { Card, InlineAction, Typography, useContentStyle } from '../../Common';
import { createStyles } from '../style';

const INITIAL_NAME_COUNT = 8;
const NAMES_PER_PAGE = 200;

interface ReasonGroup {
    reason: string;
    names: string[];
}

/** The rarest reasons come first, so that a lost parcel is not buried under a hundred rubs. */
function groupByReason(items: SkippedItem[]): ReasonGroup[] {
    const groups = new Map<string, ReasonGroup>();
    for (const { name, reason } of items) {
        const group = groups.get(reason) ?? { reason, names: [] };
        group.names.push(name);
        groups.set(reason, group);
    }
    return [...groups.values()].sort((first, second) => first.names.length - second.names.length);
}

function ReasonCard({ reason, names }: ReasonGroup) {
    const styles = useStyles(createStyles);
    const [listedCount, setListedCount] = useState(INITIAL_NAME_COUNT);
    return (
        <Card style={styles.reasonCard}>
            <Typography variant="label">{reason}</Typography>
            <Typography color="caption">{names.slice(0, listedCount).join(' · ')}</Typography>
            {names.length > listedCount && (
                <InlineAction
                    icon="chevron-down"
                    title={`${formatNumber(names.length - listedCount)} more`}
                    onPress={() => setListedCount(listedCount + NAMES_PER_PAGE)}
                />
            )}
        </Card>
    );
}

export function LeftOutList({ items }: { items: SkippedItem[] }) {
    const styles = useStyles(createStyles);
    const contentStyle = useContentStyle({ hasFooter: true });
    return (
        <FlatList
            data={groupByReason(items)}
            keyExtractor={({ reason }) => reason}
            renderItem={({ item }) => <ReasonCard {...item} />}
            ListEmptyComponent={
                <Typography color="caption" align="center">
                    Nothing is left out.
                </Typography>
            }
            style={styles.list}
            contentContainerStyle={[contentStyle, styles.listContent]}
        />
    );
}
