import { formatCount } from '@leeside/core/units';
import { useNavigation } from '@react-navigation/native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { RootNavigation } from '../../navigation/routes';
import { ErrorNotice, MenuCard, MenuRow } from '../Common';
import { useSignOut } from '../Sync';
import { DeleteAccountRow } from './DeleteAccountRow';

export function AccountCard() {
    const navigation = useNavigation<RootNavigation>();
    const { pendingCount, refusedCount } = useSyncStatus();
    const { runAction, errorMessage } = useAsyncAction();
    const signOut = useSignOut();
    const unsentCount = pendingCount + refusedCount;
    return (
        <>
            <MenuCard>
                <MenuRow
                    icon={unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
                    title="Unsent changes"
                    subtitle={
                        unsentCount > 0
                            ? `${formatCount(unsentCount, 'change')} on this phone only`
                            : 'Everything is sent'
                    }
                    onPress={() => navigation.navigate('Changes')}
                />
                <MenuRow
                    icon="logout"
                    title="Sign out"
                    trailing={false}
                    onPress={() => runAction(signOut)}
                />
                <DeleteAccountRow />
            </MenuCard>
            <ErrorNotice message={errorMessage} />
        </>
    );
}
