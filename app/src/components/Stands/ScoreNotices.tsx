import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Notice } from '../Common';
import { createStyles } from './style';
import type { ScoreNotice } from './useScoreNotices';

export function ScoreNotices({ notices }: { notices: readonly ScoreNotice[] }) {
    const styles = useStyles(createStyles);
    return (
        <View style={styles.notices}>
            {notices.map((notice) => (
                <Notice key={notice.message} {...notice} />
            ))}
        </View>
    );
}
