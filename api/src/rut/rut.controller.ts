import { Controller, Get, Param } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { RutCalendarDto } from './interfaces/rut-calendar.dto';
import { RutService } from './rut.service';

@Controller('rut-calendars')
export class RutController {
    constructor(private readonly rutService: RutService) {}

    @Get()
    @ApiOkResponse({ type: [RutCalendarDto] })
    listCalendars(): RutCalendarDto[] {
        return this.rutService.listCalendars();
    }

    @Get(':state')
    @ApiOkResponse({ type: [RutCalendarDto] })
    listStateCalendars(@Param('state') state: string): RutCalendarDto[] {
        return this.rutService.listStateCalendars(state.toUpperCase());
    }
}
