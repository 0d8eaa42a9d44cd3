import { formatCount } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWrites } from '../../hooks/useWrites';
import type { RootNavigation } from '../../navigation/routes';
import type { FieldValues, ServerRecord } from '../../services/sync/collections';
import { getConflictingRecord, type QueuedWrite } from '../../services/sync/queued-write';
import { useStyles } from '../../theme';
import { Button, ErrorNotice, useConfirm } from '../Common';
import { MoveRecordButton } from './MoveRecordButton';
import { createStyles } from './style';

interface RefusalActionsProps {
    write: QueuedWrite;
    isOrphan: boolean;
    dependentCount: number;
}

function getDiscardWarning({ operation }: QueuedWrite, dependentCount: number): string {
    if (operation !== 'create') return 'Your change will be undone on this phone.';
    return dependentCount > 0
        ? `It will be deleted from this phone, with ${formatCount(dependentCount, 'other change')} waiting on it.`
        : 'It will be deleted from this phone, which has the only copy.';
}

export function RefusalActions({ write, isOrphan, dependentCount }: RefusalActionsProps) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const confirm = useConfirm();
    const { retryWrite, discardWrite, restoreRecord, updateRecord } = useWrites();
    const { runAction, errorMessage } = useAsyncAction();
    const { id, collection, operation, record, fields, refusal } = write;

    if (getConflictingRecord(write)) {
        return (
            <>
                <ErrorNotice message={errorMessage} />
                <View style={styles.columns}>
                    <Button
                        title="Keep mine"
                        onPress={() => runAction(() => retryWrite(id))}
                        style={styles.column}
                    />
                    <Button
                        title="Keep theirs"
                        variant="secondary"
                        onPress={() => runAction(() => discardWrite(id))}
                        style={styles.column}
                    />
                </View>
            </>
        );
    }

    async function confirmDiscard() {
        const isConfirmed = await confirm({
            title: 'Discard this change?',
            message: getDiscardWarning(write, dependentCount),
            confirmLabel: 'Discard change',
            destructive: true,
        });
        if (isConfirmed) await discardWrite(id);
    }

    /** If the refused write was itself a move, the record is still on the server. */
    function moveRecord(changes: FieldValues): Promise<unknown> {
        const wasMove =
            operation === 'update' && Object.keys(changes).some((field) => field in fields);
        return wasMove
            ? updateRecord(collection, record.id, changes, record as ServerRecord)
            : restoreRecord(id, changes);
    }

    const isDeleted = refusal?.statusCode === 404;
    return (
        <>
            <ErrorNotice message={errorMessage} />
            {refusal?.statusCode === 402 && (
                <Button
                    title="See Pro"
                    onPress={() => navigation.navigate('Paywall', { limit: refusal.limit })}
                />
            )}
            {isDeleted && !isOrphan && collection !== 'photos' && (
                <Button title="Add it again" onPress={() => runAction(() => restoreRecord(id))} />
            )}
            {isDeleted && isOrphan && (
                <MoveRecordButton
                    collection={collection}
                    onMove={(changes) => runAction(() => moveRecord(changes))}
                />
            )}
            <View style={styles.columns}>
                {!isDeleted && (
                    <Button
                        title="Try again"
                        variant="secondary"
                        onPress={() => runAction(() => retryWrite(id))}
                        style={styles.column}
                    />
                )}
                <Button
                    title="Discard"
                    variant="secondary"
                    onPress={() => runAction(confirmDiscard)}
                    style={styles.column}
                />
            </View>
        </>
    );
}
