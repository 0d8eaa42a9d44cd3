export interface Resource {
    close(): Promise<void>;
}

/** Closes resources in reverse order of addition. */
export class ResourceStack implements Resource {
    private readonly resources: Resource[] = [];

    add<T extends Resource>(resource: T): T {
        this.resources.push(resource);
        return resource;
    }

    /** Closes every resource even if some of them fail, and then reports those failures. */
    async close(): Promise<void> {
        const errors: unknown[] = [];
        for (const resource of this.resources.splice(0).reverse()) {
            await resource.close().catch((error: unknown) => errors.push(error));
        }
        if (errors.length > 0) throw new AggregateError(errors, 'Some resources failed to close.');
    }
}
