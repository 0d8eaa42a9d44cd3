import { ConfigService } from '@nestjs/config';
import { DataSource } from 'typeorm';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/src/database';
import { RunQueue } from '../../src/run/run-queue';

const PROCESS_COUNT = 6;

it('creates the queue when several processes start together on an empty database', async () => {
    const url = await createTemporaryDatabase();
    const dataSource = await new DataSource({ type: 'postgres', url }).initialize();
    const config = new ConfigService({ DATABASE_URL: url });
    const queues = Array.from({ length: PROCESS_COUNT }, () => new RunQueue(config, dataSource));

    const results = await Promise.allSettled(queues.map((queue) => queue.onModuleInit()));

    await Promise.all(queues.map((queue) => queue.onApplicationShutdown()));
    await dataSource.destroy();
    await dropDatabase(url);
    expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
