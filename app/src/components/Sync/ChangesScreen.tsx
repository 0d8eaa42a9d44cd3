import { FlatList, type ListRenderItemInfo } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { usePreferences } from '../../hooks/usePreferences';
import { mergeRefusal } from '../../services/sync/queue-transitions';
import { listRefusedWrites, type Queue, type QueuedWrite } from '../../services/sync/queued-write';
import { useStyles } from '../../theme';
import { Card, EmptyState, Screen, SectionTitle, useContentStyle } from '../Common';
import { ChangeHeading } from './ChangeHeading';
import { ConnectionCard } from './ConnectionCard';
import { describeWrite } from './describe-write';
import { RefusalCard } from './RefusalCard';
import { createStyles } from './style';

/** A section title, or a write. */
type ListItem = string | { write: QueuedWrite; dependentCount: number };

function createSection(title: string, items: ListItem[]): ListItem[] {
    return items.length > 0 ? [title, ...items] : [];
}

function listItems(queue: Queue): ListItem[] {
    const refusals = listRefusedWrites(queue).map((write) => mergeRefusal(queue, write));
    const mergedWrites = new Set(refusals.flatMap((refusal) => refusal.sourceWrites));
    const refusedItems = refusals.map(({ mergedWrite, otherDependents }) => ({
        write: mergedWrite,
        dependentCount: otherDependents.length,
    }));
    const pendingItems = queue
        .filter((write) => write.status === 'pending' && !mergedWrites.has(write))
        .map((write) => ({ write, dependentCount: 0 }));
    return [
        ...createSection('Needs your decision', refusedItems),
        ...createSection('Waiting to send', pendingItems),
    ];
}

/** Lists the changes that the server has refused or not yet received. */
export function ChangesScreen() {
    const styles = useStyles(createStyles);
    const contentStyle = useContentStyle();
    const { units } = usePreferences();
    const { queue, view } = useAppSelector((state) => state.records);
    const isQueueReadable = useAppSelector(
        (state) => state.sync.connection !== 'storageUnreadable'
    );

    function renderItem({ item }: ListRenderItemInfo<ListItem>) {
        if (typeof item === 'string') return <SectionTitle>{item}</SectionTitle>;
        if (!view) return null;
        const description = describeWrite(item.write, view, units);
        if (item.write.refusal) return <RefusalCard {...item} description={description} />;
        return (
            <Card style={styles.pendingCard}>
                <ChangeHeading {...description.heading} />
            </Card>
        );
    }

    return (
        <Screen title="Unsent changes" showBack scrollable={false}>
            <FlatList
                data={listItems(queue)}
                keyExtractor={(item) => (typeof item === 'string' ? item : item.write.id)}
                renderItem={renderItem}
                ListHeaderComponent={ConnectionCard}
                ListEmptyComponent={
                    isQueueReadable ? (
                        <EmptyState
                            icon="cloud-check-outline"
                            title="Everything is sent"
                            message="Changes that you make without signal wait here until they reach the server."
                        />
                    ) : undefined
                }
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={contentStyle}
            />
        </Screen>
    );
}
