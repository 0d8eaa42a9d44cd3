import { LIMIT_MESSAGES } from '@leeside/core/limits';
import { useEffect } from 'react';
import { useBilling } from '../../hooks/useBilling';
import { useIsPro } from '../../hooks/useIsPro';
import type { RootScreenProps } from '../../navigation/routes';
import { Button, FrostedLayout, Notice, Typography } from '../Common';
import { Benefits } from './Benefits';
import { Offer } from './Offer';
import { RaisedBackdrop } from './RaisedBackdrop';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
    const limit = route.params?.limit;
    const billing = useBilling();
    const isPro = useIsPro();

    // Leaving resumes the action that the limit blocked: see useLimitGate.
    useEffect(() => {
        if (isPro && limit && navigation.isFocused()) navigation.goBack();
    }, [isPro, limit, navigation]);

    if (isPro) {
        return (
            <FrostedLayout backdrop={<RaisedBackdrop />} showBack>
                <Typography variant="pageTitle">You’re on Pro</Typography>
                <Typography>Every limit is lifted. Good luck out there.</Typography>
                <Benefits />
                <Button title="Done" onPress={() => navigation.goBack()} />
            </FrostedLayout>
        );
    }
    return (
        <FrostedLayout backdrop={<RaisedBackdrop />} showBack>
            <Typography variant="pageTitle">Leeside Pro</Typography>
            <Typography>
                {limit ? LIMIT_MESSAGES[limit] : 'Scout all the ground you hunt, all season.'}
            </Typography>
            <Benefits highlightedLimit={limit} />
            {billing ? (
                <Offer billing={billing} />
            ) : (
                <Notice tone="info" message="Subscriptions are not on sale in this build." />
            )}
        </FrostedLayout>
    );
}
