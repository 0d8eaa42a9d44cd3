import { act, render } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { DataProvider } from '../../src/providers/DataProvider';
import { deleteTemporaryFiles, writeTemporaryFile } from '../../src/storage/temporary-files';
import { API_URL } from '../support/test-device';

test('a change of session deletes a temporary file', async () => {
    const file = writeTemporaryFile('farm.gpx', '<gpx/>');

    render(<DataProvider apiUrl={API_URL}>{null}</DataProvider>);
    await act(async () => undefined);

    expect(file.exists).toBe(false);
});

test.each([
    ['ImagePicker', false],
    ['another-library', true],
])('after a cleanup, a cache file in %s exists: %s', (directoryName, isExpected) => {
    const file = new File(Paths.cache, directoryName, 'buck.jpg');
    file.create({ intermediates: true });

    deleteTemporaryFiles();

    expect(file.exists).toBe(isExpected);
});
