import type {
    ImportPlan,
    ItemChoice,
    PlanEntry,
    SkippedItem,
    WindSuggester,
} from '@leeside/core/map-import';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { CompactText } from '../../Common';
import type { ImportTarget } from '../destination/useDestinationForm';
import { createStyles } from '../style';
import { EntryList } from './EntryList';
import { findFirstGroup, listGroupEntries } from './groups';
import { GroupTabs } from './GroupTabs';
import { ItemModal } from './ItemModal';
import { LeftOutList } from './LeftOutList';
import { ReviewMap } from './ReviewMap';
import { StandLimitNotice } from './StandLimitNotice';

function listLeftOut({ entries }: ImportPlan): SkippedItem[] {
    return entries.flatMap(({ choice, leftOutReason }) =>
        leftOutReason ? { name: choice.name, reason: leftOutReason } : []
    );
}

interface PlanEditorProps {
    target: ImportTarget;
    plan: ImportPlan;
    /** What the reader already left out. */
    skipped: SkippedItem[];
    suggestWinds: WindSuggester;
    onChange: (entries: PlanEntry[], changes: Partial<ItemChoice>) => void;
}

export function PlanEditor({ target, plan, skipped, suggestWinds, onChange }: PlanEditorProps) {
    const styles = useStyles(createStyles);
    const leftOutItems = [...skipped, ...listLeftOut(plan)];
    const trailCount = plan.features.filter(({ kind }) => kind === 'trail').length;
    const counts = {
        stands: plan.stands.length,
        trails: trailCount,
        zones: plan.features.length - trailCount,
        leftOut: leftOutItems.length,
    };
    const [group, setGroup] = useState(() => findFirstGroup(plan.entries));
    const [openItemId, setOpenItemId] = useState<string>();
    const openEntry = plan.entries.find(({ item }) => item.id === openItemId);

    function closeItem(changes?: ItemChoice) {
        if (openEntry && changes) onChange([openEntry], changes);
        setOpenItemId(undefined);
    }

    return (
        <>
            {/* Outside the list, so that panning the map never scrolls it. */}
            <View style={styles.reviewMapSection}>
                <ReviewMap target={target} plan={plan} onOpen={setOpenItemId} />
                <CompactText>
                    <GroupTabs counts={counts} value={group} onChange={setGroup} />
                </CompactText>
            </View>
            {group === 'leftOut' ? (
                <LeftOutList items={leftOutItems} />
            ) : (
                <EntryList
                    key={group}
                    entries={listGroupEntries(plan.entries, group)}
                    notice={
                        group === 'stands' && (
                            <StandLimitNotice plan={plan} propertyId={target.id} />
                        )
                    }
                    emptyMessage={`This file has no new ${group} for ${target.name}.`}
                    suggestWinds={suggestWinds}
                    onOpen={setOpenItemId}
                    onInclude={(entries, isIncluded) => onChange(entries, { isIncluded })}
                />
            )}
            {openEntry && (
                <ItemModal
                    entry={openEntry}
                    target={target}
                    suggestWinds={suggestWinds}
                    onClose={closeItem}
                />
            )}
        </>
    );
}
