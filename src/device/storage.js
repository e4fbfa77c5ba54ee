import AsyncStorage from '@react-native-async-storage/async-storage';

import { asNoSpace } from './space';
import { watchOtherTabs } from './tabs';

const storage = {
    get: (key) => AsyncStorage.getItem(key),

    async set(key, text) {
        const before = await AsyncStorage.getItem(key).catch(() => undefined);
        try {
            await AsyncStorage.setItem(key, text);
        } catch (error) {
            // iOS keeps serving a value that it failed to write, and saves it with the next write. Put the old one back.
            if (before === null) await AsyncStorage.removeItem(key).catch(() => {});
            if (before) await AsyncStorage.setItem(key, before).catch(() => {});
            throw asNoSpace(error);
        }
    },

    remove: (key) => AsyncStorage.removeItem(key),
    keys: () => AsyncStorage.getAllKeys(),
    watch: watchOtherTabs,
};

export default storage;
