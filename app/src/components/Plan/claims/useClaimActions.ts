import {
    getClaimInterval,
    listConcurrentClaims,
    type PlanClaim,
    type ScoredSit,
} from '@leeside/core/plan';
import { toTimestamp } from '@leeside/core/time';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useReminderSettings } from '../../../hooks/useReminderSettings';
import { useWrites } from '../../../hooks/useWrites';
import { requestReminderPermission } from '../../../services/reminders/reminder.service';
import { type ConfirmOptions, useConfirm } from '../../Common';

function getReleasePrompt({ stand, isOwn, hunterName }: PlanClaim): ConfirmOptions {
    return {
        title: `Release ${stand.name}?`,
        message: isOwn
            ? 'Others will be able to claim it, and your reminder will be canceled.'
            : `${hunterName} gets no alert and may still walk in, so tell them yourself.`,
        confirmLabel: 'Release claim',
        cancelLabel: 'Keep it',
        destructive: !isOwn,
    };
}

export function useClaimActions() {
    const confirm = useConfirm();
    const { createRecord, deleteRecord } = useWrites();
    const { settings } = useReminderSettings();
    const { runAction, isRunning, errorMessage } = useAsyncAction();

    /** A hunter sits one stand at a time, so the new claim replaces any concurrent one. */
    async function saveClaim(sit: ScoredSit, claims: readonly PlanClaim[]) {
        const replacedClaims = listConcurrentClaims(sit, claims).filter((claim) => claim.isOwn);
        const isSwitch = replacedClaims.length > 0;
        if (isSwitch) {
            const standNames = replacedClaims.map((claim) => claim.stand.name).join(' and ');
            const isConfirmed = await confirm({
                title: `Switch to ${sit.stand.name}?`,
                message: `This releases your claim on ${standNames} for the same time.`,
                confirmLabel: 'Switch stands',
            });
            if (!isConfirmed) return;
        }

        const { startMs, endMs } = getClaimInterval(sit);
        await createRecord('claims', {
            standId: sit.stand.id,
            start: toTimestamp(startMs),
            end: toTimestamp(endMs),
            isSwitch,
        });
        if (settings.areSitRemindersEnabled) void requestReminderPermission();
    }

    async function deleteClaim({ id }: PlanClaim, prompt: ConfirmOptions) {
        if (await confirm(prompt)) await deleteRecord('claims', id);
    }

    return {
        claimSit: (sit: ScoredSit, claims: readonly PlanClaim[]) =>
            runAction(() => saveClaim(sit, claims)),
        releaseClaim: (claim: PlanClaim, prompt = getReleasePrompt(claim)) =>
            runAction(() => deleteClaim(claim, prompt)),
        isRunning,
        errorMessage,
    };
}
