import { ConfigService } from '@nestjs/config';
import { MAP_SETTINGS_SCHEMA } from '../src/map/map.settings';
import { readSettings } from '../src/settings/read-settings';
import { setUpServer } from './support/fixtures';
import { grantPro } from './support/records';
import { startTestApi } from './support/test-api';

const environment = {
    TOPO_TILE_URL: 'https://tiles.example/topo/{z}/{y}/{x}',
    TOPO_TILE_NAME: 'Example topo',
    SATELLITE_TILE_URL: 'https://tiles.example/satellite/{z}/{y}/{x}',
};

const api = setUpServer(() => startTestApi({ environment }));

describe('the topo style', () => {
    it('is public, and names the configured tiles up to zoom 16', async () => {
        const { body } = await api.http.get('/map/styles/topo').expect(200);
        expect(body.sources.base).toMatchObject({
            tiles: [environment.TOPO_TILE_URL],
            attribution: environment.TOPO_TILE_NAME,
            maxzoom: 16,
        });
    });

    it('inverts the tiles in the dark theme', async () => {
        const { body } = await api.http.get('/map/styles/topo?theme=dark').expect(200);
        const { paint } = body.layers.at(-1);
        expect(paint['raster-brightness-min']).toBeGreaterThan(paint['raster-brightness-max']);
    });

    it('rejects an unknown theme', async () => {
        const { body } = await api.http.get('/map/styles/topo?theme=sepia').expect(400);
        expect(body.message).toBe('Choose a theme: light, dark.');
    });

    it('requires placeholders in the tile URL setting', () => {
        const config = new ConfigService({ TOPO_TILE_URL: 'https://tiles.example/topo' });
        expect(() => readSettings(config, MAP_SETTINGS_SCHEMA)).toThrow('"TOPO_TILE_URL" must be');
    });
});

describe('the satellite style', () => {
    it('is served to a Pro user', async () => {
        const user = await api.registerUser();
        await grantPro(api, user);
        const { body } = await user.http.get('/map/styles/satellite').expect(200);
        expect(body.sources.base.tiles).toEqual([environment.SATELLITE_TILE_URL]);
    });

    it('is refused to a free user, in a response that a purchase will not find cached', async () => {
        const user = await api.registerUser();
        const { body, headers } = await user.http.get('/map/styles/satellite').expect(402);
        expect(body.limit).toBe('satellite');
        expect(headers['cache-control']).toBe('no-store');
    });
});
