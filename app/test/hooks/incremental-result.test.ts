import { act, renderHook } from '@testing-library/react-native';
import { useIncrementalResult } from '../../src/hooks/useIncrementalResult';

jest.useFakeTimers({ doNotFake: ['performance'] });

const STEP_COUNT = 10;
const STEP_DURATION_MS = 5;

let completedStepCount = 0;

function createTask(result: string) {
    return function* runSteps() {
        for (let index = 0; index < STEP_COUNT; index++) yield completedStepCount++;
        return result;
    };
}

function renderTask() {
    return renderHook(useIncrementalResult<string>, { initialProps: createTask('first') });
}

beforeEach(() => {
    completedStepCount = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => completedStepCount * STEP_DURATION_MS);
});

test('ends a slice once 8 ms have passed', () => {
    renderTask();
    act(() => jest.runOnlyPendingTimers());
    expect(completedStepCount).toBe(2);
});

test('keeps the last result while a new task runs', () => {
    const { result, rerender } = renderTask();
    act(() => jest.runAllTimers());
    rerender(createTask('second'));
    expect(result.current).toBe('first');
});

test('cancels a replaced task', () => {
    const { rerender } = renderTask();
    rerender(createTask('second'));
    act(() => jest.runAllTimers());
    expect(completedStepCount).toBe(STEP_COUNT);
});
