import { ApiPropertyOptional } from '@nestjs/swagger';
import { IsIn } from 'class-validator';

const MAP_THEMES = ['light', 'dark'] as const;
export type MapTheme = (typeof MAP_THEMES)[number];

export class MapStyleInput {
    @ApiPropertyOptional({ enum: MAP_THEMES, default: 'light' })
    @IsIn(MAP_THEMES, { message: `Choose a theme: ${MAP_THEMES.join(', ')}.` })
    theme: MapTheme = 'light';
}
