const DAWN_COLORS = {
    /** From the zenith to the horizon. */
    sky: ['#A9DDD2', '#DDEBD6', '#FBDDB8', '#F7B48C'],
    glow: '#FFEFC9',
    disc: '#FFF7E2',
    cloud: '#FFF3DF',
    skyDetail: '#3E6F76',
    mist: '#F4F3E2',
    /** From the farthest ridge to the nearest. */
    ridges: ['#BCCFBF', '#93C5B8', '#63B1A4', '#38948A'],
    slope: ['#1B4450', '#23806F'],
    buck: { coat: '#16323B', marking: '#FFF8EA' },
};

export type SceneColors = typeof DAWN_COLORS;

const MOONLIGHT_COLORS: SceneColors = {
    sky: ['#070F16', '#0C1F2B', '#173B49', '#2C6068'],
    glow: '#8FD3CB',
    disc: '#E3F3EC',
    cloud: '#5C9299',
    skyDetail: '#DDF1EC',
    mist: '#6FA9A6',
    ridges: ['#34686F', '#2A5A63', '#214C56', '#183C46'],
    slope: ['#0B1C22', '#123A3C'],
    buck: { coat: '#071317', marking: '#BFDDD6' },
};

export const SCENE_COLORS = { light: DAWN_COLORS, dark: MOONLIGHT_COLORS };
