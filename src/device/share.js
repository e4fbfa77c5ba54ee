import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileUri } from './files';

let sheetIsOpen = false;

const share = {
    /** `point` is where an iPad's popover should appear. Resolves alike whether the user shared or not. */
    async file(path, { mimeType, point }) {
        // Android throws on a second call.
        if (sheetIsOpen) return;
        sheetIsOpen = true;
        try {
            await shareAsync(fileUri(path), {
                // iOS would add the extension that it prefers for a type to the file's name.
                mimeType: Platform.OS === 'android' ? mimeType : undefined,
                anchor: { ...point, width: 1, height: 1 },
            });
        } finally {
            sheetIsOpen = false;
        }
    },
};

export default share;
