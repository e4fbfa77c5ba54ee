// Drives the whole app under a phone preset, by the controls' accessible names.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, AppState, Dimensions, Platform } from 'react-native';

import App from '../../App';
import device from '../../src/device';
import { readStl } from '../support/stl';
import { oneProject } from '../support/store';

export const SLOW = { timeout: 30_000 };
export const button = (name) => screen.findByRole('button', { name }, SLOW);
export const shown = (text) => screen.findByText(text, {}, SLOW);

/** Lets the store's work, and the loads that follow it, finish inside act. */
export const finishWork = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

export async function tap(...names) {
    for (const name of names) {
        const target = await button(name);
        fireEvent.press(target);
        await finishWork();
    }
}

/** Long-presses a card and chooses an option, whose dialog has this `title`. */
export async function chooseInMenu(name, option, title) {
    jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(({ options }, choose) =>
        choose(options.indexOf(option)),
    );
    fireEvent(await button(`Open ${name}`), 'longPress');
    // Android's sheet takes no choice until it has slid in.
    await waitFor(() => {
        if (Platform.OS === 'android' && !screen.queryByText(title)) fireEvent.press(screen.getByText(option));
        screen.getByText(title);
    }, SLOW);
}

export const setAppState = (state) =>
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

export const layOut = (mode) =>
    fireEvent(screen.getByTestId(`view-${mode}`), 'layout', { nativeEvent: { layout: { width: 380, height: 260 } } });

export async function launchAt(width, height) {
    Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
    render(<App />);
    await finishWork();
}

export async function openProject(width = 390, height = 844) {
    const project = await oneProject(device);
    await launchAt(width, height);
    await tap('Open First');
    return project;
}

export const savedRecord = async (id) => JSON.parse(await device.storage.get(`project/${id}`));

/** The width of the STL, once a build has reached the Files page. */
export async function builtWidth(id) {
    await button('Share ZIP');
    const { output } = await savedRecord(id);
    return readStl(await device.files.read(output.files[0].path)).size[0];
}
