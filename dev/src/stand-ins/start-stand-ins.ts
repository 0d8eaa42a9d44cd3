import express from 'express';
import { createGeneratedGround, type Ground } from '../ground';
import { overlaySites, type Site } from '../ground/site-ground';
import { LOOPBACK_HOST, startHttpServer } from '../network';
import { ResourceStack } from '../resource-stack';
import { TilePool } from '../tiles/tile-pool';
import { createControlRouter } from './control-router';
import { createCoverageRouter } from './coverage-router';
import { createCanopyRouter, createElevationRouter } from './image-server-router';
import { LocationPool } from './location-pool';
import { type MailMessage, type MailServer, startMailServer } from './mail-server';
import { createNwsRouter } from './nws-router';
import { Scenario } from './scenario';
import { createTileRouter } from './tile-router';

export interface StandInOptions {
    /** Defaults to a free port. */
    port?: number;
    /** A further address of this machine that serves the tiles alone, for a phone on its network. */
    tileHost?: string;
    /** Serves one picture per layer at every tile address, which saves rendering each tile. */
    repeatsOneTile?: boolean;
    sites?: Site[];
    onMail?: (message: MailMessage) => void;
}

export interface StandIns {
    url: string;
    /** The API settings that select the stand-ins. */
    environment: Record<string, string>;
    scenario: Scenario;
    mailServer: MailServer;
    close(): Promise<void>;
}

function createEnvironment(
    url: string,
    tileUrl: string,
    hasSites: boolean
): Record<string, string> {
    const nameSource = (subject: string) =>
        hasSites ? `Generated or local-file ${subject}` : `Generated sample ${subject}`;
    return {
        WEATHER_URL: `${url}/weather`,
        WEATHER_NAME: 'Generated sample weather',
        ELEVATION_URL: `${url}/elevation`,
        ELEVATION_NAME: nameSource('elevation'),
        CANOPY_URL: `${url}/canopy`,
        CANOPY_NAME: nameSource('canopy'),
        LAND_COVER_URL: `${url}/land-cover`,
        LAND_COVER_NAME: nameSource('land cover'),
        TOPO_TILE_URL: `${tileUrl}/topo/{z}/{y}/{x}`,
        TOPO_TILE_NAME: nameSource('map'),
        SATELLITE_TILE_URL: `${tileUrl}/satellite/{z}/{y}/{x}`,
        SATELLITE_TILE_NAME: nameSource('imagery'),
    };
}

/** Starts loopback servers that speak the protocol of each outside service. */
export async function startStandIns(options: StandInOptions = {}): Promise<StandIns> {
    const { port = 0, tileHost = LOOPBACK_HOST, sites = [], onMail } = options;
    let ground: Ground | undefined;
    const getGround = () => (ground ??= overlaySites(sites, createGeneratedGround()));
    const scenario = new Scenario();
    const resources = new ResourceStack();
    try {
        const mailServer = resources.add(await startMailServer(onMail));
        const tilePool = resources.add(new TilePool(sites));
        const tileRouter = createTileRouter(scenario, tilePool, options.repeatsOneTile);
        const app = express()
            .use('/weather', createNwsRouter(scenario))
            .use('/elevation', createElevationRouter(scenario, getGround))
            .use('/canopy', createCanopyRouter(scenario, getGround))
            .use('/land-cover', createCoverageRouter(scenario, getGround))
            .use('/tiles', tileRouter)
            .use(
                '/control',
                createControlRouter(scenario, mailServer, new LocationPool(getGround))
            );
        const server = resources.add(await startHttpServer(app, port));
        if (tileHost !== LOOPBACK_HOST) {
            const tileApp = express().use('/tiles', tileRouter);
            resources.add(await startHttpServer(tileApp, server.port, tileHost));
        }
        const tileUrl = `http://${tileHost}:${server.port}/tiles`;
        return {
            url: server.url,
            environment: {
                ...createEnvironment(server.url, tileUrl, sites.length > 0),
                ...mailServer.environment,
            },
            scenario,
            mailServer,
            close: () => resources.close(),
        };
    } catch (error) {
        await resources.close();
        throw error;
    }
}
