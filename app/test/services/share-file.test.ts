import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { shareFile } from '../../src/services/share-file.service';
import { sanitizeFileName } from '../../src/services/shared-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('sharing a file name again shares the new text', async () => {
    await shareFile({ fileName: 'farm.txt', mimeType: 'text/plain', text: 'the first text' });
    await shareFile({ fileName: 'farm.txt', mimeType: 'text/plain', text: 'second' });
    const [fileUri] = jest.mocked(Sharing.shareAsync).mock.calls[1];
    expect(await new File(fileUri).text()).toBe('second');
});

test.each([
    ['Dale’s Farm.gpx', 'Dale’s Farm.gpx'],
    ['North/South #2.gpx', 'North South 2.gpx'],
    ['../farm.gpx', 'farm.gpx'],
])('the file name %s becomes %s', (fileName, expectedName) => {
    expect(sanitizeFileName(fileName)).toBe(expectedName);
});
