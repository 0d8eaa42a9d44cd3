import { hasPermission } from '@leeside/core/access';
import type { Property } from '@leeside/core/model';
import { rankStands } from '@leeside/core/score';
import { getLocalDate } from '@leeside/core/time';
import { memo, useMemo } from 'react';
import { FlatList } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useStands } from '../../hooks/useStands';
import { useStandScorer } from '../../hooks/useStandScorer';
import { useStyles } from '../../theme';
import { EmptyState, Screen, Typography, useContentStyle } from '../Common';
import { AddStandButton } from './AddStandButton';
import { ArchivedStands } from './ArchivedStands';
import { ScoreNotices } from './ScoreNotices';
import { StandRow } from './StandRow';
import { createStyles } from './style';
import { useScoreNotices } from './useScoreNotices';

export const StandsTab = memo(function StandsTab({ property }: { property: Property }) {
    const styles = useStyles(createStyles);
    const stands = useStands(property.id);
    const scorer = useStandScorer(property);
    const nowMs = useNow();
    const rankedStands = useMemo(() => rankStands(scorer, stands, nowMs), [scorer, stands, nowMs]);

    const notices = useScoreNotices(property);
    const hasNotices = stands.length > 0 && notices.length > 0;
    const canAddStands = hasPermission(property.role, 'manage');
    const contentStyle = useContentStyle({ hasFooter: canAddStands });
    const today = getLocalDate(nowMs, property.timeZone);

    return (
        <Screen
            scrollable={false}
            footer={canAddStands && <AddStandButton propertyId={property.id} />}
        >
            <FlatList
                data={rankedStands}
                keyExtractor={({ stand }) => stand.id}
                contentContainerStyle={contentStyle}
                renderItem={({ item, index }) => (
                    <StandRow
                        {...item}
                        isFirst={index === 0}
                        today={today}
                        timeZone={property.timeZone}
                    />
                )}
                initialNumToRender={6}
                maxToRenderPerBatch={4}
                windowSize={5}
                ListHeaderComponent={hasNotices ? <ScoreNotices notices={notices} /> : null}
                ListEmptyComponent={
                    <EmptyState
                        icon="ladder"
                        title="No stands yet"
                        message={
                            canAddStands
                                ? 'Add a stand and its good winds to see the best hour to sit it.'
                                : 'Stands show up here once the owner adds them.'
                        }
                    />
                }
                ListFooterComponent={
                    <>
                        {!canAddStands && stands.length > 0 && (
                            <Typography variant="caption" align="center">
                                Only the owner adds stands, as many as the owner’s plan allows.
                            </Typography>
                        )}
                        <ArchivedStands propertyId={property.id} />
                    </>
                }
                ListFooterComponentStyle={styles.notices}
            />
        </Screen>
    );
});
