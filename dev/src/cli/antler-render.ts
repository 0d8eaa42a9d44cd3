import { closeSync, mkdirSync, openSync, writeSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { quantizeImage } from '../antler/image-file';
import { Random } from '../antler/random';
import { TextureBank } from '../antler/render/textures';
import { renderFinderSample, renderReaderSample } from '../antler/samples';
import { DATA_DIRECTORY } from '../paths';
import { runCommand } from '../run-command';

const USAGE = 'Usage: npm run antler:render -- --network finder|reader --seed N --count N';
const RENDERERS = { finder: renderFinderSample, reader: renderReaderSample };

function main(): void {
    const { values } = parseArgs({
        options: {
            network: { type: 'string' },
            seed: { type: 'string' },
            count: { type: 'string' },
        },
    });
    const { network } = values;
    const [firstSeed, count] = [Number(values.seed), Number(values.count)];
    const hasValidNumbers = [firstSeed, count].every(
        (value) => Number.isInteger(value) && value >= 0
    );
    if ((network !== 'finder' && network !== 'reader') || !hasValidNumbers) {
        throw new Error(USAGE);
    }
    const outputPath = path.join(DATA_DIRECTORY, 'antler', `${network}-${firstSeed}.bin`);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    const file = openSync(outputPath, 'w');
    const textures = new TextureBank(firstSeed);
    for (let seed = firstSeed; seed < firstSeed + count; seed++) {
        const { labels, images } = RENDERERS[network](new Random(seed), textures);
        writeSync(
            file,
            Buffer.concat([
                new Uint8Array(Float32Array.from(labels).buffer),
                ...images.map(quantizeImage),
            ])
        );
    }
    closeSync(file);
    console.log(`Wrote ${count} samples to ${outputPath}`);
}

runCommand(main);
