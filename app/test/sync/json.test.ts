import fc from 'fast-check';
import { cloneJson, shareStructure } from '../../src/services/sync/json';

const jsonValue = fc.jsonValue().map(cloneJson);

test('shareStructure returns a value equal to the next one', () => {
    fc.assert(
        fc.property(jsonValue, jsonValue, (previous, next) => {
            expect(shareStructure(previous, next)).toEqual(next);
        }),
        { seed: 1 }
    );
});

test('shareStructure returns the previous value when nothing changed', () => {
    fc.assert(
        fc.property(jsonValue, (value) => {
            expect(shareStructure(value, cloneJson(value))).toBe(value);
        }),
        { seed: 1 }
    );
});

test('shareStructure reuses a record whose index changed', () => {
    const previous = [{ id: 'a' }, { id: 'b' }];
    expect(shareStructure(previous, [{ id: 'b' }])[0]).toBe(previous[1]);
});
