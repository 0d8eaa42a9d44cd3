import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { DEV_DIRECTORY } from '../../src/paths';
import { renderBuckPhoto } from '../support/antler-photos';

let directory: string;
let expectedScore: number;

function runCommand(...files: string[]) {
    const { status, stdout, stderr } = spawnSync(
        process.execPath,
        [path.join(DEV_DIRECTORY, 'dist/cli/score-photo.js'), ...files],
        {
            encoding: 'utf8',
            env: { ...process.env, INIT_CWD: directory },
        }
    );
    return {
        status,
        stderr,
        lines: stdout
            .split('\n')
            .filter(Boolean)
            .map((line) => JSON.parse(line)),
    };
}

beforeAll(async () => {
    directory = await mkdtemp(path.join(os.tmpdir(), 'score-photo-'));
    const { jpeg, score } = await renderBuckPhoto();
    expectedScore = score;
    await writeFile(path.join(directory, 'buck.jpg'), jpeg);
    await sharp(jpeg)
        .rotate(270)
        .withMetadata({ orientation: 6 })
        .toFile(path.join(directory, 'sideways.jpg'));
    await sharp(jpeg)
        .toColorspace('b-w')
        .ensureAlpha()
        .toFile(path.join(directory, 'gray-alpha.png'));
    await writeFile(path.join(directory, 'notes.jpg'), 'Not an image');
});

afterAll(() => rm(directory, { recursive: true }));

test.each(['buck.jpg', 'sideways.jpg', 'gray-alpha.png'])('%s gets a close estimate', (file) => {
    const [line] = runCommand(file).lines;
    expect(Object.keys(line)).toEqual(['file', 'score', 'low', 'high', 'confidence']);
    expect(line.confidence).toBeGreaterThanOrEqual(0.4);
    expect(Math.abs(line.score / expectedScore - 1)).toBeLessThan(0.2);
});

test('an unreadable file gets an error line, and later files are still scored', () => {
    expect(runCommand('notes.jpg', 'missing.jpg', 'buck.jpg')).toMatchObject({
        status: 1,
        lines: [
            { file: 'notes.jpg', error: 'The file is not an image, or it is damaged.' },
            { file: 'missing.jpg', error: 'The file does not exist or cannot be read.' },
            { file: 'buck.jpg', score: expect.any(Number) },
        ],
    });
});

test('no arguments print the usage', () => {
    expect(runCommand()).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });
});
