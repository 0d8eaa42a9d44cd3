import { ActivityIndicator, View } from 'react-native';
import { usePalette, useStyles } from '../../theme';
import { Card, Icon, MenuRow, Typography } from '../Common';
import { formatByteCount, type Readiness } from './readiness';
import { createStyles } from './style';
import type { PropertyDownloads } from './useDownloads';

function StatusMark({ status }: Pick<Readiness, 'status'>) {
    const palette = usePalette();
    switch (status) {
        case 'ready':
            return <Icon name="check-circle" color="selection" />;
        case 'saving':
            return <ActivityIndicator aria-hidden color={palette.selection} />;
        case 'missing':
            return <Icon name="alert-circle-outline" color="warning" />;
    }
}

export function PropertyDownloadsCard({ property, downloads }: PropertyDownloads) {
    const styles = useStyles(createStyles);
    return (
        <Card role="group" aria-label={property.name} title={property.name} style={styles.card}>
            {downloads.map(({ title, icon, description, status, byteCount }) => (
                <MenuRow
                    key={title}
                    icon={icon}
                    title={title}
                    subtitle={description}
                    trailing={
                        <View style={styles.status}>
                            {byteCount > 0 && (
                                <Typography variant="caption">
                                    {formatByteCount(byteCount)}
                                </Typography>
                            )}
                            <View style={styles.statusMark}>
                                <StatusMark status={status} />
                            </View>
                        </View>
                    }
                />
            ))}
        </Card>
    );
}
