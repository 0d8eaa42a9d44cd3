import { createPolygon } from '@leeside/core/geo';
import type { PropertyFields, StandFields } from '@leeside/core/model';

export const SAMPLE_LOGIN = {
    email: 'hunter@example.com',
    password: 'opening-day',
    displayName: 'Sam Halvorson',
};

export const SAMPLE_MEMBER_LOGIN = {
    ...SAMPLE_LOGIN,
    email: 'member@example.com',
    displayName: 'Jo Lindqvist',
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
        [-90.8119, 43.5189],
        [-90.8137, 43.5189],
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

/** Between them they can be hunted on any wind, so the sample always has a recommendation. */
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
        lat: 43.5197,
        lon: -90.8193,
        goodWinds: ['ESE', 'SE', 'SSE', 'S', 'SSW', 'SW'],
    },
    {
        name: 'Ridge Fence',
        type: 'blind',
        lat: 43.51542,
        lon: -90.8236,
        goodWinds: ['N', 'NNE', 'NE', 'ENE'],
    },
];
