import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { Button, Card, Typography } from '../../Common';

export function NoForecastCard() {
    const { refresh } = useSyncStatus();
    const { runAction, isRunning } = useAsyncAction();
    return (
        <Card title="No forecast on this phone">
            <Typography>
                Leeside won’t pick a stand without the wind. Find signal once, and the week’s
                forecast stays with you.
            </Typography>
            <Button
                icon="refresh"
                title="Get the forecast"
                loading={isRunning}
                onPress={() => runAction(refresh)}
            />
        </Card>
    );
}
