import { ApiProperty } from '@nestjs/swagger';
import { findRutSeason, type RutBasis, type RutCalendar } from '@leeside/core/rut';
import type { LocalDate } from '@leeside/core/time';

/** A calendar's inclusive dates in the current season, or in the next one in the off-season. */
export class RutCalendarDto {
    @ApiProperty() state: string;
    @ApiProperty({ type: String, nullable: true }) region: string | null;
    @ApiProperty({ type: String, format: 'date' }) seekStart: LocalDate;
    @ApiProperty({ type: String, format: 'date' }) peakStart: LocalDate;
    @ApiProperty({ type: String, format: 'date' }) peakEnd: LocalDate;
    @ApiProperty({ type: String, format: 'date' }) postEnd: LocalDate;
    @ApiProperty({ type: Object, nullable: true }) basis: RutBasis | null;
    @ApiProperty() isNationalMedian: boolean;

    constructor(calendar: RutCalendar, today: LocalDate, { isNationalMedian = false } = {}) {
        const { seeking, peak, postRut } = findRutSeason(calendar, today).phases;
        this.state = calendar.state;
        this.region = calendar.region;
        this.seekStart = seeking.start;
        this.peakStart = peak.start;
        this.peakEnd = peak.end;
        this.postEnd = postRut.end;
        this.basis = calendar.basis;
        this.isNationalMedian = isNationalMedian;
    }
}
