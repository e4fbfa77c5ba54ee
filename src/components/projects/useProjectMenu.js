import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMIT_NOTICE } from '../../projects/limit';
import { fonts, palette } from '../../styles/theme';
import { placeOf } from '../common/Tappable';
import { shieldScreen } from '../common/TapShield';

const OPTIONS = ['Rename', 'Duplicate', 'Delete', 'Cancel'];

/** Returns a function that opens a project's menu. `actions` has a handler for each option, by its label. */
export default function useProjectMenu(isFull, actions) {
    const { showActionSheetWithOptions } = useActionSheet();
    const { bottom } = useSafeAreaInsets();
    const font = { fontFamily: fonts.regular };

    function choose(project, choice) {
        shieldScreen();
        actions[OPTIONS[choice]]?.(project);
    }

    return (project, press) =>
        showActionSheetWithOptions(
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
