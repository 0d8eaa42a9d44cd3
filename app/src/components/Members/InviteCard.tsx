import type { Property } from '@leeside/core/model';
import { formatCode } from '@leeside/core/validation';
import * as Clipboard from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerActions } from '../../hooks/useServerActions';
import { DisplayableError } from '../../services/errors';
import { shareFile } from '../../services/share-file.service';
import { useStyles } from '../../theme';
import { Button, Card, ErrorNotice, Typography, useConfirm } from '../Common';
import { createInvitation } from './invitation';
import { createStyles } from './style';

const COPIED_LABEL_DURATION_MS = 3000;

export function InviteCard({ property, inviteCode }: { property: Property; inviteCode: string }) {
    const styles = useStyles(createStyles);
    const confirm = useConfirm();
    const { resetInviteCode } = useServerActions();
    const sharing = useAsyncAction();
    const reset = useAsyncAction();
    const [copiedCode, setCopiedCode] = useState<string>();
    const isCopied = copiedCode === inviteCode;

    useEffect(() => {
        if (!isCopied) return;
        const timer = setTimeout(() => setCopiedCode(undefined), COPIED_LABEL_DURATION_MS);
        return () => clearTimeout(timer);
    }, [isCopied]);

    async function copyCode(): Promise<void> {
        const wasCopied = await Clipboard.setStringAsync(formatCode(inviteCode));
        if (!wasCopied) throw new DisplayableError('Couldn’t copy. Hold the code to select it.');
        setCopiedCode(inviteCode);
    }

    const shareCode = () => shareFile(createInvitation(property.name, inviteCode));

    async function confirmReset(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Reset the code?',
            message: `${formatCode(inviteCode)} will stop working. Everyone who has already joined stays.`,
            confirmLabel: 'Get a new code',
        });
        if (isConfirmed) reset.runAction(() => resetInviteCode(property.id));
    }

    return (
        <Card title="Invite code">
            <View style={styles.codeFrame}>
                <Typography
                    selectable
                    maxFontSizeMultiplier={1.2}
                    variant="pageTitle"
                    color="heading"
                    align="center"
                    // Spaced out, a screen reader spells the code instead of pronouncing it.
                    aria-label={[...inviteCode].join(' ')}
                    style={styles.code}
                >
                    {formatCode(inviteCode)}
                </Typography>
            </View>
            <Typography variant="caption" align="center">
                Anyone with this code can see your stands.
            </Typography>
            <View style={styles.buttons}>
                <Button
                    variant="secondary"
                    icon={isCopied ? 'check' : 'content-copy'}
                    title={isCopied ? 'Copied' : 'Copy'}
                    onPress={() => sharing.runAction(copyCode)}
                    style={styles.button}
                />
                <Button
                    icon="share-variant"
                    title="Share"
                    onPress={() => sharing.runAction(shareCode)}
                    style={styles.button}
                />
            </View>
            <ErrorNotice message={sharing.errorMessage} />
            <ErrorNotice message={reset.errorMessage} />
            <Button
                variant="link"
                icon="refresh"
                title="Reset code"
                loading={reset.isRunning}
                onPress={() => void confirmReset()}
                style={styles.linkButton}
            />
        </Card>
    );
}
