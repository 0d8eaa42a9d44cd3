import type { PlanEntry, WindSuggester } from '@leeside/core/map-import';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStyles } from '../../../theme';
import { CompactText, InlineAction, TextField, Typography, useContentStyle } from '../../Common';
import { matchesQuery } from '../search';
import { createStyles } from '../style';
import { EntryRow } from './EntryRow';

const MIN_ENTRIES_FOR_BULK_ACTIONS = 4;
const MIN_ENTRIES_FOR_SEARCH = 20;

interface EntryListProps {
    entries: PlanEntry[];
    /** Displayed above the rows. */
    notice?: ReactNode;
    emptyMessage: string;
    suggestWinds: WindSuggester;
    onOpen: (itemId: string) => void;
    onInclude: (entries: PlanEntry[], isIncluded: boolean) => void;
}

export function EntryList({
    entries,
    notice,
    emptyMessage,
    suggestWinds,
    onOpen,
    onInclude,
}: EntryListProps) {
    const styles = useStyles(createStyles);
    const contentStyle = useContentStyle({ hasFooter: true });
    const [query, setQuery] = useState<string>();
    const matches = entries.filter(({ choice }) => matchesQuery(choice.name, query ?? ''));
    const matchesWithKind = matches.filter(({ choice }) => choice.kind !== null);

    function toggleEntry(entry: PlanEntry) {
        if (entry.choice.kind === null) onOpen(entry.item.id);
        else onInclude([entry], !entry.choice.isIncluded);
    }

    const actions = entries.length >= MIN_ENTRIES_FOR_BULK_ACTIONS && (
        <View style={styles.listActions}>
            <InlineAction
                icon="checkbox-multiple-marked-outline"
                title="All"
                onPress={() => onInclude(matchesWithKind, true)}
            />
            <InlineAction
                icon="checkbox-multiple-blank-outline"
                title="None"
                onPress={() => onInclude(matchesWithKind, false)}
            />
            {entries.length >= MIN_ENTRIES_FOR_SEARCH && query === undefined && (
                <InlineAction icon="magnify" title="Search" onPress={() => setQuery('')} />
            )}
        </View>
    );
    const header = (
        <View style={styles.listContent}>
            {query === undefined ? (
                notice
            ) : (
                <TextField
                    autoFocus
                    label="Search by name"
                    value={query}
                    onChangeText={setQuery}
                    onSubmitEditing={() => setQuery(query || undefined)}
                    autoCorrect={false}
                    returnKeyType="search"
                />
            )}
            <CompactText>{actions}</CompactText>
        </View>
    );

    return (
        <FlatList
            data={matches}
            keyExtractor={({ item }) => item.id}
            renderItem={({ item: entry }) => (
                <EntryRow
                    entry={entry}
                    suggestWinds={suggestWinds}
                    onOpen={() => onOpen(entry.item.id)}
                    onToggle={() => toggleEntry(entry)}
                />
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={
                <Typography color="caption" align="center">
                    {entries.length === 0 ? emptyMessage : 'No name matches. Check the spelling.'}
                </Typography>
            }
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            style={styles.list}
            contentContainerStyle={[contentStyle, styles.listContent]}
        />
    );
}
