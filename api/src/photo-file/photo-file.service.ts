import { randomUUID } from 'node:crypto';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { MINUTE_MS } from '@leeside/core/time';
import { Any, DataSource, type EntityManager, Raw } from 'typeorm';
import { PollingLoop } from '../polling/polling-loop';
import { FileDeletionEntity } from './interfaces/file-deletion.entity';
import { PhotoDirectory, type PhotoImages } from './photo-directory';

const DELETION_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Keeps the photo directory consistent with the database across crashes: at every instant, each
 * file is named either by a photo or by a scheduled deletion.
 */
@Injectable()
export class PhotoFileService implements OnModuleInit, OnModuleDestroy {
    private readonly logger = new Logger(PhotoFileService.name);
    private readonly logError = (error: unknown) => this.logger.error(error);
    private readonly deletionLoop = new PollingLoop(
        DELETION_INTERVAL_MS,
        () => this.deleteDueFiles(),
        this.logError
    );

    constructor(
        private readonly dataSource: DataSource,
        private readonly directory: PhotoDirectory
    ) {}

    onModuleInit(): void {
        this.deletionLoop.start();
    }

    onModuleDestroy(): Promise<void> {
        return this.deletionLoop.stop();
    }

    /**
     * Writes `images` under a new path, and passes that path to `createPhoto`. The files are
     * deleted again unless `createPhoto` commits a transaction that called `keepFiles`.
     */
    async storeFiles<Result>(
        images: PhotoImages,
        createPhoto: (filePath: string) => Promise<Result>
    ): Promise<Result> {
        const fileId = randomUUID();
        const filePath = `${fileId.slice(0, 2)}/${fileId}`;
        const dueAt = () => `now() + interval '1 hour'`;
        await this.dataSource.manager.insert(FileDeletionEntity, { filePath, dueAt });
        try {
            await this.directory.writeImages(filePath, images);
            return await createPhoto(filePath);
        } finally {
            await this.deleteUnlessKept(filePath).catch(this.logError);
        }
    }

    async keepFiles(manager: EntityManager, filePath: string): Promise<void> {
        const { affected } = await manager.delete(FileDeletionEntity, { filePath });
        if (!affected) throw new Error(`The files at ${filePath} expired during their upload.`);
    }

    /** Never rejects. A deletion that fails stays scheduled, and is retried by the next call. */
    async deleteDueFiles(): Promise<void> {
        await this.dataSource
            .transaction((manager) => this.runDueDeletions(manager))
            .catch(this.logError);
    }

    private async runDueDeletions(manager: EntityManager): Promise<void> {
        const deletions = await manager.find(FileDeletionEntity, {
            where: { dueAt: Raw((column) => `${column} <= now()`) },
            order: { filePath: 'ASC' },
            lock: { mode: 'pessimistic_write' },
        });
        const deletedPaths: string[] = [];
        for (const { filePath } of deletions) {
            try {
                await this.directory.deleteImages(filePath);
                deletedPaths.push(filePath);
            } catch (error) {
                this.logError(error);
            }
        }
        await manager.delete(FileDeletionEntity, { filePath: Any(deletedPaths) });
    }

    private async deleteUnlessKept(filePath: string): Promise<void> {
        const { affected } = await this.dataSource.manager.update(
            FileDeletionEntity,
            { filePath },
            { dueAt: () => 'now()' }
        );
        if (affected) await this.deleteDueFiles();
    }
}
