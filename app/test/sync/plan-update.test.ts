import { planUpdate } from '../../src/services/sync/plan-update';

const base = { id: 'a', version: 1, name: 'Oak', goodWinds: ['N'] };
const renamed = { ...base, version: 2, name: 'Pine' };

test('sends only the fields that differ from the base record', () => {
    expect(planUpdate({ name: 'Elm', goodWinds: ['N'] }, base, base).fields).toEqual({
        name: 'Elm',
    });
});

test('bases the update on the current version when another field changed meanwhile', () => {
    expect(planUpdate({ name: 'Oak', goodWinds: ['S'] }, base, renamed)).toEqual({
        fields: { goodWinds: ['S'] },
        baseVersion: 2,
    });
});

test('keeps the outdated version when someone else changed the same field', () => {
    expect(planUpdate({ name: 'Elm' }, base, renamed).baseVersion).toBe(1);
});

test('does not conflict with a change from this device', () => {
    expect(planUpdate({ name: 'Oak' }, base, renamed, { name: 'Pine' })).toEqual({
        fields: { name: 'Oak' },
        baseVersion: 2,
    });
});
