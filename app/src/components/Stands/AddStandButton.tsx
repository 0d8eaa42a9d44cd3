import { FREE_LIMITS } from '@leeside/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useLimitGate } from '../../hooks/useLimitGate';
import { useLimitUsage } from '../../hooks/useLimitUsage';
import type { RootNavigation } from '../../navigation/routes';
import { Button, Typography } from '../Common';

function describeUsage(standCount: number): string {
    return standCount > FREE_LIMITS.stands
        ? `You keep all ${standCount} stands. Adding more needs Pro.`
        : `${standCount} of ${FREE_LIMITS.stands} stands on the free plan`;
}

export function AddStandButton({ propertyId }: { propertyId: string }) {
    const navigation = useNavigation<RootNavigation>();
    const checkLimit = useLimitGate();
    const { isPro, usedCount } = useLimitUsage('stands', propertyId);

    async function openEditor(): Promise<void> {
        if (await checkLimit('stands', { propertyId })) {
            navigation.navigate('StandEditor', { propertyId });
        }
    }

    return (
        <>
            {!isPro && (
                <Typography variant="caption" align="center">
                    {describeUsage(usedCount)}
                </Typography>
            )}
            <Button icon="plus" title="Add stand" onPress={() => void openEditor()} />
        </>
    );
}
