import { getSitReminderId, type PlannedSit } from '@leeside/core/reminder';
import { useNow } from '../../hooks/useNow';
import { useStoredValue } from '../../hooks/useStoredValue';

const NO_SITS: PlannedSit[] = [];

/** The sits that the user asked to be reminded of. They stay on this device. */
export function useChosenSits() {
    const [chosenSits = NO_SITS, setChosenSits] = useStoredValue<PlannedSit[]>('chosen-sits');
    const nowMs = useNow();

    /** Also drops the sits that have started. */
    function setSitChosen(sit: PlannedSit, isChosen: boolean): Promise<void> {
        const otherSits = chosenSits.filter(
            (other) => other.startMs > nowMs && getSitReminderId(other) !== getSitReminderId(sit)
        );
        return setChosenSits(isChosen ? [...otherSits, sit] : otherSits);
    }

    return { chosenSits, setSitChosen };
}
