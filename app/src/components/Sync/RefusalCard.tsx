import { formatCount } from '@leeside/core/units';
import { View } from 'react-native';
import type { QueuedWrite } from '../../services/sync/queued-write';
import { useStyles } from '../../theme';
import { Card, Typography } from '../Common';
import { ChangeHeading } from './ChangeHeading';
import { CopyComparison } from './CopyComparison';
import { EMPTY_DETAIL_TEXT } from './describe-record';
import type { WriteDescription } from './describe-write';
import { RefusalActions } from './RefusalActions';
import { createStyles } from './style';

const REFUSAL_TITLES: Partial<Record<number, string>> = {
    402: 'Free limit reached',
    403: 'Not allowed',
    404: 'Something was deleted',
    409: 'Someone got there first',
};

interface RefusalCardProps {
    write: QueuedWrite;
    description: WriteDescription;
    dependentCount: number;
}

export function RefusalCard({ write, description, dependentCount }: RefusalCardProps) {
    const styles = useStyles(createStyles);
    const { heading, details, serverDetails, isOrphan } = description;
    const extraDetails = details.filter(
        ({ text }) => text !== heading.title && text !== EMPTY_DETAIL_TEXT
    );
    return (
        <Card>
            <ChangeHeading {...heading} />
            {write.refusal && (
                <View>
                    <Typography variant="label" color="danger">
                        {REFUSAL_TITLES[write.refusal.statusCode] ?? 'Not accepted'}
                    </Typography>
                    <Typography>{write.refusal.message}</Typography>
                </View>
            )}
            {serverDetails && <CopyComparison details={details} serverDetails={serverDetails} />}
            {!serverDetails && extraDetails.length > 0 && (
                <View style={styles.details}>
                    {extraDetails.map(({ label, text }) => (
                        <Typography key={label} selectable variant="caption">
                            {label}: {text}
                        </Typography>
                    ))}
                </View>
            )}
            {dependentCount > 0 && (
                <Typography variant="caption">
                    This holds up {formatCount(dependentCount, 'other change')}.
                </Typography>
            )}
            <RefusalActions write={write} isOrphan={isOrphan} dependentCount={dependentCount} />
        </Card>
    );
}
