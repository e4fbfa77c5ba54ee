// Dialogs, pickers and the keyboard, which on a phone come and go in their own time.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { DeviceEventEmitter, Modal, Platform, StatusBar, StyleSheet, TextInput } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { button, chooseInMenu, finishWork, launchAt, openProject, SLOW, tap } from './app';
import { offerPhoto } from './mocks/system';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

const PICKER_LEAVES_IN_MS = 500;

const shownDialogs = () =>
    screen
        .UNSAFE_queryAllByType(Modal)
        .filter(({ props }) => props.visible !== false)
        .map(({ props }) => props['aria-label']);

function stylesAround(element) {
    const styles = [];
    for (let view = element; view; view = view.parent) styles.push(StyleSheet.flatten(view.props.style) ?? {});
    return styles;
}

test('a dialog keeps clear of a keyboard that was up before it, until that goes', async () => {
    const keyboard = (event, screenY) => act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));
    await openProject();
    keyboard('keyboardDidShow', 500);
    await tap('Fit height');
    const confirm = await button('Set width');
    const lowestEdge = () => Math.min(...stylesAround(confirm).map(({ maxHeight = 844 }) => maxHeight));
    expect(lowestEdge()).toBe(500);
    keyboard('keyboardDidHide', 844);
    expect(lowestEdge()).toBe(844);
});

test.each([
    ['Fit height', 'Height in mm', () => tap('Fit height')],
    ['Rename', 'Name', () => tap('Back').then(() => chooseInMenu('First', 'Rename', 'Rename project'))],
])('%s focuses its field once it is shown, and no sooner', async (title, label, open) => {
    await openProject();
    await open();
    const { autoFocus, selectTextOnFocus = false } = (await screen.findByLabelText(label)).props;
    const dialog = screen.UNSAFE_getByType(Modal);
    const input = within(dialog).UNSAFE_getByType(TextInput).instance;
    const wasFocused = () => input.focus.mock.contexts.includes(input);
    expect([autoFocus, selectTextOnFocus, wasFocused()]).toEqual([undefined, title === 'Rename', false]);
    fireEvent(dialog, 'show');
    // Android's window takes the focus a moment after it reports that it is shown.
    const isFocusedSoon = await act(() => new Promise((resolve) => setTimeout(() => resolve(wasFocused()), 99)));
    expect(isFocusedSoon).toBe(Platform.OS === 'ios');
    await waitFor(() => expect(wasFocused()).toBe(true), SLOW);
});

test.each([
    ['a build of the app', false, 'light'],
    ['Expo Go, where asking its screens would log an error', true, undefined],
])('the status bar is light in %s', async (_, isExpoGo, onIos) => {
    isRunningInExpoGo.mockReturnValue(isExpoGo);
    await openProject();
    const styles = screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props.statusBarStyle);
    expect(styles).toEqual(Array(2).fill(Platform.OS === 'ios' ? onIos : undefined));
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
});

test('number boxes align their text left, or Android would keep a swipe on one from the list', async () => {
    await openProject();
    const alignmentOf = ({ props }) => StyleSheet.flatten(props.style).textAlign ?? 'left';
    expect(screen.UNSAFE_getAllByType(TextInput).map(alignmentOf)).toEqual(Array(6).fill('left'));
});

test('a preview that makes way for the keyboard keeps its native views, which iOS drops for display: none', async () => {
    await openProject(1180, 820);
    const solid = screen.getByTestId('view-Solid');
    fireEvent(screen.getByTestId('editor'), 'layout', { nativeEvent: { layout: { width: 1180, height: 250 } } });
    fireEvent(screen.getByLabelText('Width in mm'), 'focus');
    expect(within(screen.getByTestId('editor')).queryByTestId('view-Solid')).toBeNull();
    expect(screen.getByTestId('view-Solid', { includeHiddenElements: true })).toBe(solid);
    expect(stylesAround(solid).filter(({ display }) => display === 'none')).toEqual([]);
});

if (Platform.OS === 'ios') {
    test.each([
        ['Photos', launchImageLibraryAsync],
        ['Browse files', getDocumentAsync],
    ])('the import sheet outlasts the picker of %s, however small the picture', async (name, picker) => {
        offerPhoto();
        const answer = picker.getMockImplementation();
        let whenPickerHasLeft;
        picker.mockImplementation((options) => {
            setTimeout(() => (whenPickerHasLeft = shownDialogs()), PICKER_LEAVES_IN_MS);
            return answer(options);
        });
        await launchAt(390, 844);
        await tap('New project', name);
        await button('Build');
        expect(whenPickerHasLeft).toEqual(['Choose a photo']);
    });

    test('one dialog has gone before the next appears', async () => {
        await openProject();
        await tap('Notes');
        fireEvent.changeText(screen.getByLabelText('Name'), '');
        await tap('Replace photo');
        fireEvent.press(await button('Continue'));
        expect(shownDialogs()).toEqual([]);
        await button('Photos');
        await finishWork();
        expect(shownDialogs()).toEqual(['Replace photo']);
    });
}
