import type { AssessedSit } from '@leeside/core/plan';
import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { SectionList } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStyles } from '../../theme';
import { Screen, Typography, useContentStyle } from '../Common';
import { ConnectionBanner } from '../Sync';
import { Answer } from './answer/Answer';
import { ClaimList } from './claims/ClaimList';
import { ExcludedClaimNotice } from './claims/ExcludedClaimNotice';
import { LogPrompt } from './claims/LogPrompt';
import { RefusedClaimNotice } from './claims/RefusedClaimNotice';
import { EmptyPlan } from './EmptyPlan';
import { Legend } from './grid/Legend';
import { useWeekSections } from './grid/useWeekSections';
import { WeekFooter } from './grid/WeekFooter';
import { WeekHeader } from './grid/WeekHeader';
import { WeekRow } from './grid/WeekRow';
import { SitModal, type SitSelection } from './sit/SitModal';
import { createStyles } from './style';
import { usePlan } from './usePlan';

export function PlanScreen() {
    const styles = useStyles(createStyles);
    const contentStyle = useContentStyle();
    const plan = usePlan();
    const sections = useWeekSections(plan);
    const refreshProps = usePullToRefresh();
    const [selection, setSelection] = useState<SitSelection>();
    const listRef = useRef(null);
    useScrollToTop(listRef);

    const openSit = useCallback(({ stand, date, period }: AssessedSit) => {
        setSelection({ standId: stand.id, date, period });
    }, []);

    if (sections.length === 0) {
        return (
            <Screen title="Plan">
                <ConnectionBanner />
                <EmptyPlan properties={plan.properties.map(({ property }) => property)} />
            </Screen>
        );
    }

    return (
        <Screen title="Plan" scrollable={false}>
            <SectionList
                ref={listRef}
                sections={sections}
                ListHeaderComponent={
                    <>
                        <RefusedClaimNotice />
                        <ExcludedClaimNotice plan={plan} onOpenSit={openSit} />
                        <LogPrompt plan={plan} />
                        <Answer plan={plan} onOpenSit={openSit} />
                        <ConnectionBanner />
                        <ClaimList plan={plan} />
                        <Typography variant="sectionTitle">This week</Typography>
                        <Legend />
                    </>
                }
                ListHeaderComponentStyle={styles.listHeader}
                renderSectionHeader={({ section: { property, dates } }) => (
                    <WeekHeader
                        title={plan.properties.length > 1 ? property.name : undefined}
                        dates={dates}
                    />
                )}
                renderItem={({ item, section }) => (
                    <WeekRow
                        scorer={section.scorer}
                        stand={item.stand}
                        dates={section.dates}
                        claims={plan.claims}
                        nowMs={plan.nowMs}
                        onOpenSit={openSit}
                    />
                )}
                renderSectionFooter={({ section }) => <WeekFooter property={section.property} />}
                stickySectionHeadersEnabled
                // The answer fills the first screen, so the rows can follow in later frames.
                initialNumToRender={3}
                maxToRenderPerBatch={2}
                windowSize={3}
                {...refreshProps}
                contentContainerStyle={[contentStyle, styles.list]}
            />
            {selection && (
                <SitModal
                    plan={plan}
                    selection={selection}
                    onClose={() => setSelection(undefined)}
                />
            )}
        </Screen>
    );
}
