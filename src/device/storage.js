import AsyncStorage from '@react-native-async-storage/async-storage';

import { logHidden } from '../utilities/errors';
import { watchOtherTabs } from './otherTabs';
import { asNoSpace } from './space';

const put = (key, text) => (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));

async function change(key, text) {
    const before = await AsyncStorage.getItem(key).catch(logHidden);
    try {
        await put(key, text);
    } catch (error) {
        // iOS keeps serving a change that it failed to write, and saves it with the next write. Undo it.
        if (before !== undefined) await put(key, before).catch(logHidden);
        throw asNoSpace(error);
    }
}

const storage = {
    get: (key) => AsyncStorage.getItem(key),
    set: change,
    remove: (key) => change(key, null),
    keys: () => AsyncStorage.getAllKeys(),
    watch: watchOtherTabs,
};

export default storage;
