import { useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMIT_NOTICE } from '../../projects/limit';
import { fonts, palette } from '../../styles/theme';
import { placeOf } from '../common/Tappable';
import { shieldScreen } from '../common/TapShield';
import useWhenCovered from '../common/useWhenCovered';

const OPTIONS = ['Rename', 'Duplicate', 'Delete', 'Cancel'];

/**
 * Gives `showMenu`, and the `sheetRef` and `sheetKey` of the ActionSheetProvider that shows it. `actions` has a handler
 * for each option, by its label.
 */
export default function useProjectMenu(isFull, actions) {
    const sheetRef = useRef();
    const isOpen = useRef(false);
    const [sheetKey, setSheetKey] = useState(0);
    const { bottom } = useSafeAreaInsets();
    const font = { fontFamily: fonts.regular };

    // Only the user can close the sheet, so one that is open as its screen is covered gives way to a new one.
    useWhenCovered(() => {
        if (isOpen.current) setSheetKey(sheetKey + 1);
        isOpen.current = false;
    });

    function choose(project, choice) {
        isOpen.current = false;
        shieldScreen();
        actions[OPTIONS[choice]]?.(project);
    }

    function showMenu(project, press) {
        isOpen.current = true;
        sheetRef.current.showActionSheetWithOptions(
            {
                title: project.name,
                message: isFull ? `${LIMIT_NOTICE.title}. ${LIMIT_NOTICE.detail}` : undefined,
                options: OPTIONS,
                disabledButtonIndices: isFull ? [OPTIONS.indexOf('Duplicate')] : [],
                destructiveButtonIndex: OPTIONS.indexOf('Delete'),
                cancelButtonIndex: OPTIONS.indexOf('Cancel'),
                destructiveColor: palette.deepRaspberry,
                textStyle: font,
                messageTextStyle: { ...font, maxWidth: '100%' },
                titleTextStyle: { fontFamily: fonts.bold, color: palette.charcoal, maxWidth: '100%' },
                containerStyle: { paddingBottom: bottom },
                // A window of its own holds a keyboard's focus, but would lie above the shield against a double tap.
                useModal: !placeOf(press),
            },
            (choice) => choose(project, choice),
        );
    }

    return { showMenu, sheetRef, sheetKey };
}
