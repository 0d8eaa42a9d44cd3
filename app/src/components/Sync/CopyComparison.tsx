import { View } from 'react-native';
import { isDeepEqual } from '../../services/sync/json';
import { useStyles } from '../../theme';
import { Typography } from '../Common';
import type { RecordDetail } from './describe-record';
import { ShapeOutline } from './ShapeOutline';
import { createStyles } from './style';

const USER_COLUMN_TITLE = 'Yours';
const SERVER_COLUMN_TITLE = 'On the server';

interface DetailCellProps {
    columnTitle: string;
    detail: RecordDetail;
    otherDetail: RecordDetail;
}

function DetailCell({ columnTitle, detail, otherDetail }: DetailCellProps) {
    const styles = useStyles(createStyles);
    const isDifferent = !isDeepEqual(detail, otherDetail);
    return (
        <View
            accessible
            role="group"
            aria-label={`${columnTitle}, ${detail.label}: ${detail.text}`}
            style={[styles.cell, isDifferent && styles.differingCell]}
        >
            <Typography variant="caption" color={isDifferent ? 'warning' : 'caption'}>
                {detail.label}
            </Typography>
            <Typography variant={isDifferent ? 'label' : 'body'}>{detail.text}</Typography>
            {isDifferent && detail.shape && otherDetail.shape && (
                <ShapeOutline shape={detail.shape} otherShape={otherDetail.shape} />
            )}
        </View>
    );
}

interface CopyComparisonProps {
    details: RecordDetail[];
    serverDetails: RecordDetail[];
}

/** Shows where the user's copy of a record differs from the server's, or every detail if none does. */
export function CopyComparison({ details, serverDetails }: CopyComparisonProps) {
    const styles = useStyles(createStyles);
    const rows = details.map((detail, index) => ({ detail, serverDetail: serverDetails[index] }));
    const differingRows = rows.filter(
        ({ detail, serverDetail }) => !isDeepEqual(detail, serverDetail)
    );
    return (
        <View style={styles.details}>
            <View style={styles.columns}>
                {[USER_COLUMN_TITLE, SERVER_COLUMN_TITLE].map((title) => (
                    <Typography key={title} variant="label" color="heading" style={styles.column}>
                        {title}
                    </Typography>
                ))}
            </View>
            {(differingRows.length > 0 ? differingRows : rows).map(({ detail, serverDetail }) => (
                <View key={detail.label} style={styles.columns}>
                    <DetailCell
                        columnTitle={USER_COLUMN_TITLE}
                        detail={detail}
                        otherDetail={serverDetail}
                    />
                    <DetailCell
                        columnTitle={SERVER_COLUMN_TITLE}
                        detail={serverDetail}
                        otherDetail={detail}
                    />
                </View>
            ))}
        </View>
    );
}
