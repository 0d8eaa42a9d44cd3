import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { Button, Card, Notice, Typography } from '../../Common';

export function NoForecastCard() {
    const { connection, refresh } = useSyncStatus();
    const { runAction, isRunning } = useAsyncAction();
    const [hasRetried, setHasRetried] = useState(false);
    const failureMessage =
        connection === 'online'
            ? 'The weather service is down right now. Try again in a few minutes.'
            : 'Still no connection. Try again with signal.';

    async function fetchForecast() {
        await refresh();
        setHasRetried(true);
    }

    return (
        <Card title="No forecast on this phone">
            <Typography>
                Leeside won’t pick a stand without the wind. Find signal once, and the week’s
                forecast stays with you.
            </Typography>
            {hasRetried && !isRunning && <Notice tone="error" message={failureMessage} />}
            <Button
                icon="refresh"
                title="Get the forecast"
                loading={isRunning}
                onPress={() => runAction(fetchForecast)}
            />
        </Card>
    );
}
