import type { HttpRequest, HttpResponse } from '../../../../app/src/services/http.service';

export type SimulatedCollection = 'stands' | 'hunts' | 'features';

/** Every create and update writes a unique label, `<user name> <number>`, to this field. */
export const LABEL_FIELDS = { stands: 'name', hunts: 'notes', features: 'name' } as const;

export function getLabel(record: unknown): string {
    const { name, notes } = (record ?? {}) as { name?: string; notes?: string };
    return name ?? notes ?? '';
}

interface SavedLabel {
    userName: string;
    label: string;
}

/**
 * The expected outcome, kept without reading the queue: what the app told each user was saved,
 * what they gave up, and what the server answered on the wire.
 */
export class Ledger {
    readonly counts: Record<string, number> = {};
    readonly runIds: string[] = [];
    readonly selfConflicts: string[] = [];
    /** The label of each create and update that the server applied, in order, by record id. */
    readonly appliedLabels = new Map<string, string[]>();
    private readonly appliedKeys = new Set<string>();
    private readonly conflictedKeys = new Set<string>();
    private readonly records = new Map<
        string,
        { savedLabels: SavedLabel[]; deletedBy: string[] }
    >();

    countEvent(name: string): void {
        this.counts[name] = (this.counts[name] ?? 0) + 1;
    }

    recordSave(recordId: string, userName: string, label: string): void {
        this.getEntry(recordId).savedLabels.push({ userName, label });
    }

    recordDiscard(recordId: string, userName: string): void {
        const entry = this.getEntry(recordId);
        entry.savedLabels = entry.savedLabels.filter((saved) => saved.userName !== userName);
    }

    recordDelete(recordId: string, userName: string): void {
        this.recordDiscard(recordId, userName);
        this.getEntry(recordId).deletedBy.push(userName);
    }

    recordRestore(oldId: string, newId: string, userName: string): void {
        const { savedLabels, deletedBy } = this.getEntry(oldId);
        this.records.set(newId, {
            savedLabels: savedLabels.filter((saved) => saved.userName === userName),
            deletedBy: deletedBy.filter((name) => name === userName),
        });
        this.recordDelete(oldId, userName);
    }

    recordResponse(userName: string, request: HttpRequest, { status, body }: HttpResponse): void {
        const key = request.headers?.['Idempotency-Key'];
        if (status >= 400) this.countEvent(`status ${status}`);
        if (!key) return;
        const { id, current } = (body || {}) as { id?: string; current?: unknown };
        // A late copy of a refused request can arrive after the user has kept their own version.
        if (current && !this.conflictedKeys.has(key)) {
            this.conflictedKeys.add(key);
            if (getLabel(current).startsWith(userName)) this.selfConflicts.push(getLabel(current));
        }
        if (!id || this.appliedKeys.has(key)) return;
        this.appliedKeys.add(key);
        this.appliedLabels.set(id, [...(this.appliedLabels.get(id) ?? []), getLabel(body)]);
    }

    listLiveIds(): string[] {
        return [...this.records]
            .filter(([, entry]) => entry.deletedBy.length === 0)
            .map(([id]) => id);
    }

    /** Lists each user's last label for a record that the server never applied. */
    listLostLabels(): string[] {
        return [...this.records].flatMap(([id, { savedLabels }]) => {
            const lastLabels = new Map(savedLabels.map(({ userName, label }) => [userName, label]));
            return [...lastLabels.values()].filter(
                (label) => !this.appliedLabels.get(id)?.includes(label)
            );
        });
    }

    listDoubledLabels(): string[] {
        return [...this.appliedLabels.values()].flatMap((labels) =>
            labels.filter((label, index) => labels.indexOf(label) !== index)
        );
    }

    private getEntry(recordId: string) {
        const entry = this.records.get(recordId) ?? { savedLabels: [], deletedBy: [] };
        this.records.set(recordId, entry);
        return entry;
    }
}
