import { toLatLon } from '@leeside/core/geo';
import type { Position } from '@leeside/core/model';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'us-atlas/states-10m.json';
import { TILE_SIZE_PX, type TileLayer, type TileProjection } from './tile';

const COLORS = {
    topo: { outside: '#B9D3C2', land: '#E1DEBE', border: '#B39B8D' },
    satellite: { outside: '#2C4A55', land: '#66754A', border: '#C4BDA9' },
};

function listStateRings(): Position[][] {
    const topology = atlas as unknown as Topology<{ states: GeometryCollection }>;
    return feature(topology, topology.objects.states).features.flatMap((state) => {
        const outline = state.geometry as Polygon | MultiPolygon;
        const rings = outline.type === 'Polygon' ? outline.coordinates : outline.coordinates.flat();
        return rings as Position[][];
    });
}

/** Draws the states, for zoom levels at which hills and fields are smaller than a few pixels. */
export function createOverviewSvg(layer: TileLayer, projection: TileProjection): string {
    const { outside, land, border } = COLORS[layer];
    const polygons = listStateRings().map((ring) => {
        const pixels = ring.map((position) => projection.toPixel(toLatLon(position)));
        const points = pixels.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
        return `<polygon points="${points.join(' ')}"/>`;
    });
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}">
        <rect width="100%" height="100%" fill="${outside}"/>
        <g fill="${land}" stroke="${border}" stroke-width="2" stroke-linejoin="round">
            ${polygons.join('')}
        </g>
    </svg>`;
}
