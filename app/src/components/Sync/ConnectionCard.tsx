import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Button, Card, Typography } from '../Common';
import { ChangeHeading } from './ChangeHeading';
import { CONNECTION_PROBLEMS } from './connection-text';
import { RenewSessionModal } from './RenewSessionModal';

export function ConnectionCard() {
    const { connection, refresh } = useSyncStatus();
    const { runAction, isRunning } = useAsyncAction();
    const [isSignInOpen, setIsSignInOpen] = useState(false);
    const problem = CONNECTION_PROBLEMS[connection];
    if (!problem) return null;
    return (
        <Card>
            <ChangeHeading icon={problem.icon} title={problem.title} />
            <Typography>{problem.advice}</Typography>
            {connection === 'sessionExpired' ? (
                <Button title="Sign in again" onPress={() => setIsSignInOpen(true)} />
            ) : (
                <Button
                    title="Try now"
                    variant="secondary"
                    loading={isRunning}
                    onPress={() => runAction(refresh)}
                />
            )}
            {isSignInOpen && <RenewSessionModal onClose={() => setIsSignInOpen(false)} />}
        </Card>
    );
}
