import { Injectable } from '@nestjs/common';
import { validateStateCode } from '@leeside/core/region';
import { getNationalMedianPeak, listRutCalendars, RUT_CALENDARS } from '@leeside/core/rut';
import { getLocalDate, type LocalDate } from '@leeside/core/time';
import { assertValid } from '../record/record.exceptions';
import { RutCalendarDto } from './interfaces/rut-calendar.dto';

function getUtcDate(): LocalDate {
    return getLocalDate(Date.now(), 'UTC');
}

@Injectable()
export class RutService {
    listCalendars(): RutCalendarDto[] {
        const today = getUtcDate();
        return RUT_CALENDARS.map((calendar) => new RutCalendarDto(calendar, today));
    }

    /** Lists the state's default calendar first. A state without one gets the national median. */
    listStateCalendars(state: string): RutCalendarDto[] {
        assertValid(validateStateCode(state));
        const today = getUtcDate();
        const calendars = listRutCalendars(state);
        if (calendars.length > 0) {
            return calendars.map((calendar) => new RutCalendarDto(calendar, today));
        }
        const median = { state, region: null, basis: null, ...getNationalMedianPeak() };
        return [new RutCalendarDto(median, today, { isNationalMedian: true })];
    }
}
