import { sortByName } from '../../src/score';

function sortNames(...names: string[]): string[] {
    return sortByName(names.map((name) => ({ name }))).map(({ name }) => name);
}

test('orders the numbers in names by value', () => {
    expect(sortNames('Stand 10', 'Stand 2', 'Stand 1')).toEqual(['Stand 1', 'Stand 2', 'Stand 10']);
});

test('ignores case', () => {
    expect(sortNames('Birch', 'alder', 'Cedar')).toEqual(['alder', 'Birch', 'Cedar']);
});
