import type { ChoiceOverrides } from '@leeside/core/map-import';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RootNavigation } from '../../navigation/routes';
import { DISCARD_CONFIRMATION, useConfirm } from '../Common';
import { DestinationStep } from './destination/DestinationStep';
import { type ImportTarget, useDestinationForm } from './destination/useDestinationForm';
import type { NamedMapFile } from './file/ReadingProgress';
import { ReviewStep } from './review/ReviewStep';

interface ImportFlowProps {
    mapFile: NamedMapFile;
    initialPropertyId?: string;
    onChangeFile: () => void;
}

/** Holds the choices of both steps, so that going back from the review loses none. */
export function ImportFlow({ mapFile, initialPropertyId, onChangeFile }: ImportFlowProps) {
    const navigation = useNavigation<RootNavigation>();
    const confirm = useConfirm();
    const destinationForm = useDestinationForm(mapFile, initialPropertyId);
    const [target, setTarget] = useState<ImportTarget>();
    const [overrides, setOverrides] = useState<ChoiceOverrides>({});
    const [savedPropertyId, setSavedPropertyId] = useState<string>();

    async function showPreviousStep() {
        if (target) setTarget(undefined);
        else if (Object.keys(overrides).length === 0 || (await confirm(DISCARD_CONFIRMATION))) {
            onChangeFile();
        }
    }

    usePreventRemove(savedPropertyId === undefined, () => void showPreviousStep());

    useEffect(() => {
        if (savedPropertyId === undefined) return;
        const home = { name: 'PropertyHome', params: { propertyId: savedPropertyId } } as const;
        navigation.reset({ index: 1, routes: [{ name: 'Main' }, home] });
    }, [navigation, savedPropertyId]);

    if (!target) {
        return (
            <DestinationStep
                mapFile={mapFile}
                destinationForm={destinationForm}
                onContinue={setTarget}
            />
        );
    }
    return (
        <ReviewStep
            mapFile={mapFile}
            target={target}
            overrides={overrides}
            onChangeOverrides={setOverrides}
            onSaved={(id) => {
                setTarget({ ...target, id });
                setSavedPropertyId(id);
            }}
        />
    );
}
