import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { RootNavigation } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { Notice } from '../Common';
import { CONNECTION_PROBLEMS, formatRefusedCount } from './connection-text';
import { createStyles } from './style';

/** One line about the connection or the queue. Renders nothing while all is well. */
export function ConnectionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { connection, pendingCount, refusedCount } = useSyncStatus();
    const problem = CONNECTION_PROBLEMS[connection];
    const openChanges = () => navigation.navigate('Changes');

    if (refusedCount > 0 && !problem?.needsUser) {
        const action = { title: 'Review', onPress: openChanges };
        return <Notice message={formatRefusedCount(refusedCount)} action={action} style={style} />;
    }
    if (!problem) return null;
    const hasDetails = problem.needsUser || pendingCount > 0;
    return (
        <Notice
            tone={problem.needsUser ? 'warning' : 'info'}
            icon={problem.icon}
            message={
                pendingCount > 0 ? `${problem.title} · ${pendingCount} to send` : problem.title
            }
            action={hasDetails ? { title: 'Details', onPress: openChanges } : undefined}
            style={[!problem.needsUser && styles.banner, style]}
        />
    );
}
