import { createPolygon } from '@leeside/core/geo';
import type { FeatureFields } from '@leeside/core/model';

/** Placed on the generated ground: food on its crop fields, and bedding on its wooded slopes. */
export const SAMPLE_FEATURES: Omit<FeatureFields, 'propertyId'>[] = [
    {
        kind: 'parking',
        name: 'East Gate',
        geometry: createPolygon([
            [-90.81271, 43.51874],
            [-90.81211, 43.51874],
            [-90.81211, 43.51832],
            [-90.81271, 43.51832],
        ]),
    },
    {
        kind: 'parking',
        name: 'South Gate',
        geometry: createPolygon([
            [-90.81762, 43.50884],
            [-90.817, 43.50884],
            [-90.817, 43.50844],
            [-90.81762, 43.50844],
        ]),
    },
    {
        kind: 'trail',
        name: 'Field Road',
        geometry: {
            type: 'LineString',
            coordinates: [
                [-90.81271, 43.51855],
                [-90.81389, 43.51877],
                [-90.81522, 43.5189],
                [-90.81633, 43.51916],
                [-90.81744, 43.51926],
            ],
        },
    },
    {
        kind: 'food',
        name: 'Coulee Beans',
        geometry: createPolygon([
            [-90.82016, 43.517],
            [-90.81922, 43.51774],
            [-90.81789, 43.51761],
            [-90.81682, 43.51781],
            [-90.81682, 43.51694],
            [-90.81778, 43.51671],
            [-90.81873, 43.51584],
            [-90.81949, 43.51487],
            [-90.82011, 43.5151],
        ]),
    },
    {
        kind: 'food',
        name: 'Clover Plot',
        geometry: createPolygon([
            [-90.82371, 43.517],
            [-90.82293, 43.517],
            [-90.82287, 43.5159],
            [-90.82371, 43.5159],
        ]),
    },
    {
        kind: 'bedding',
        name: 'Cedar Thicket',
        geometry: createPolygon([
            [-90.826, 43.51187],
            [-90.82522, 43.51235],
            [-90.82407, 43.51223],
            [-90.82416, 43.51139],
            [-90.82456, 43.51055],
            [-90.82589, 43.51074],
        ]),
    },
    {
        kind: 'sanctuary',
        name: 'The Tangle',
        geometry: createPolygon([
            [-90.81622, 43.51615],
            [-90.81478, 43.51635],
            [-90.81344, 43.51574],
            [-90.81367, 43.51494],
            [-90.81544, 43.51485],
            [-90.81644, 43.51534],
        ]),
    },
];
