import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
    Avatar,
    BackButton,
    Button,
    ConfirmProvider,
    ErrorBoundary,
    KeyboardAvoider,
    Meter,
    ModalCard,
    TextField,
    useConfirm,
    useDiscardGuard,
} from '../../src/components/Common';
import { renderWithProviders } from '../support/render';
import { pressButton } from '../support/render-app';

test.each(['loading', 'disabled'])('a %s Button ignores presses', async (state) => {
    const onPress = jest.fn();
    await renderWithProviders(<Button title="Save" onPress={onPress} {...{ [state]: true }} />);
    await pressButton('Save');
    expect(onPress).not.toHaveBeenCalled();
});

test('a TextField announces its error to screen readers', async () => {
    await renderWithProviders(<TextField label="Name" error="Enter a name." />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

test('a Meter clamps a value above 100', async () => {
    await renderWithProviders(<Meter label="Weather" value={110} />);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});

test('an Avatar shows at most two initials', async () => {
    await renderWithProviders(<Avatar name="  dale  van horn " />);
    expect(screen.getByText('DV', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a KeyboardAvoider lets the keyboard cover the bottom inset of its content', async () => {
    render(
        <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: 34 }}>
            <KeyboardAvoider hasBottomInset testID="avoider" />
        </SafeAreaInsetsContext>
    );
    const layoutEvent = { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 800 } } };
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    await act(async () => {
        fireEvent(screen.getByTestId('avoider'), 'layout', layoutEvent);
        DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } });
    });
    expect(screen.getByTestId('avoider')).toHaveStyle({ paddingBottom: 800 - 500 - 34 });
});

describe('useConfirm', () => {
    function DeleteButton({ onAnswer }: { onAnswer?: (isConfirmed: boolean) => void }) {
        const confirm = useConfirm();
        const options = { title: 'Delete it?', message: 'No undo.', confirmLabel: 'Yes' };
        return <Button title="Delete" onPress={() => void confirm(options).then(onAnswer)} />;
    }

    test.each([
        ['Yes', true],
        ['Cancel', false],
        ['Close', false],
    ])('"%s" resolves with %s', async (buttonName, expectedAnswer) => {
        const onAnswer = jest.fn();
        await renderWithProviders(<DeleteButton onAnswer={onAnswer} />);
        await pressButton('Delete');
        await pressButton(buttonName);
        expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]);
    });

    test('nests the dialog in an open ModalCard, as iOS requires', async () => {
        await renderWithProviders(
            <ModalCard title="Stand" onClose={jest.fn()}>
                <DeleteButton />
            </ModalCard>
        );
        await pressButton('Delete');
        const modalCard = screen
            .UNSAFE_getAllByType(Modal)
            .filter((modal) => modal.props['aria-label'] === 'Stand')[0];
        expect(within(modalCard).getByText('No undo.')).toBeOnTheScreen();
    });
});

describe('useDiscardGuard', () => {
    const Stack = createNativeStackNavigator();

    function Editor({ isDirty, onDiscard }: { isDirty: boolean; onDiscard?: () => void }) {
        const navigation = useNavigation();
        const { allowLeaving } = useDiscardGuard(isDirty, onDiscard);
        const saveAndLeave = () => {
            allowLeaving();
            navigation.goBack();
        };
        return (
            <>
                <BackButton />
                <Button title="Save" onPress={saveAndLeave} />
            </>
        );
    }

    async function renderEditor(props: Parameters<typeof Editor>[0]): Promise<void> {
        render(
            <ConfirmProvider>
                <NavigationContainer
                    initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}
                >
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                        <Stack.Screen name="List">{() => <Text>The list</Text>}</Stack.Screen>
                        <Stack.Screen name="Editor">{() => <Editor {...props} />}</Stack.Screen>
                    </Stack.Navigator>
                </NavigationContainer>
            </ConfirmProvider>
        );
        await act(async () => undefined);
    }

    test('an unchanged form closes without a confirmation', async () => {
        await renderEditor({ isDirty: false });
        await pressButton('Back');
        expect(screen.getByText('The list')).toBeOnTheScreen();
    });

    test('a saved form closes without a confirmation', async () => {
        await renderEditor({ isDirty: true });
        await pressButton('Save');
        expect(screen.getByText('The list')).toBeOnTheScreen();
    });

    test('"Keep editing" stays on a changed form', async () => {
        await renderEditor({ isDirty: true });
        await pressButton('Back');
        await pressButton('Keep editing');
        expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    });

    test('"Discard" calls onDiscard and closes the form', async () => {
        const onDiscard = jest.fn();
        await renderEditor({ isDirty: true, onDiscard });
        await pressButton('Back');
        await pressButton('Discard');
        expect(onDiscard).toHaveBeenCalledTimes(1);
        expect(screen.getByText('The list')).toBeOnTheScreen();
    });
});

test('an ErrorBoundary mounts its children again on "Try again"', async () => {
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let shouldThrow = true;
    function UnreliableContent() {
        if (shouldThrow) throw new Error('Render failed');
        return <Text>Recovered</Text>;
    }
    await renderWithProviders(
        <ErrorBoundary>
            <UnreliableContent />
        </ErrorBoundary>
    );
    consoleError.mockRestore();
    shouldThrow = false;
    await pressButton('Try again');
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
