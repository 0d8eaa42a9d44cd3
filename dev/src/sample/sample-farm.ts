import { createPolygon } from '@leeside/core/geo';
import type { PropertyFields, StandFields } from '@leeside/core/model';

export const SAMPLE_LOGIN = {
    email: 'hunter@example.com',
    password: 'opening-day',
    displayName: 'Sam Halvorson',
};

/** Placed on the generated ground: the north line follows a creek, and the rest follow parcels. */
export const SAMPLE_PROPERTY: Pick<PropertyFields, 'name' | 'state' | 'boundary'> = {
    name: 'Hickory Coulee',
    state: 'WI',
    boundary: createPolygon([
        [-90.8265, 43.51005],
        [-90.8192, 43.51005],
        [-90.8192, 43.5083],
        [-90.8119, 43.5083],
        [-90.8119, 43.52035],
        [-90.8127, 43.51962],
        [-90.8141, 43.5195],
        [-90.8152, 43.5198],
        [-90.8147, 43.5212],
        [-90.8174, 43.5218],
        [-90.8184, 43.521],
        [-90.8206, 43.52108],
        [-90.8234, 43.5215],
        [-90.8248, 43.52095],
        [-90.8259, 43.5202],
        [-90.8265, 43.51945],
    ]),
};

export const SAMPLE_STANDS: Omit<StandFields, 'propertyId'>[] = [
    {
        name: 'The Saddle',
        type: 'hang-on',
        lat: 43.5128,
        lon: -90.819,
        goodWinds: ['W', 'WNW', 'NW', 'NNW'],
    },
    {
        name: 'Oak Point',
        type: 'ladder',
        lat: 43.5192,
        lon: -90.8195,
        goodWinds: ['SSE', 'S', 'SSW', 'SW'],
    },
    {
        name: 'East Draw',
        type: 'blind',
        lat: 43.5112,
        lon: -90.8135,
        goodWinds: ['N', 'NNE', 'NE', 'E'],
    },
];
