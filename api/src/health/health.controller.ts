import { Controller, Get, ServiceUnavailableException } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Public } from '../auth/decorators';

@Public()
@Controller('health')
export class HealthController {
    constructor(private readonly dataSource: DataSource) {}

    @Get()
    getLiveness(): { status: 'ok' } {
        return { status: 'ok' };
    }

    @Get('ready')
    async getReadiness(): Promise<{ status: 'ok' }> {
        try {
            await this.dataSource.query('SELECT 1');
        } catch {
            throw new ServiceUnavailableException('The database is unreachable.');
        }
        return { status: 'ok' };
    }
}
