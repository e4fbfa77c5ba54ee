import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMIT_NOTICE } from '../../projects/limit';
import { fonts, palette } from '../../styles/theme';
import { DOUBLE_TAP_MS, shieldFromSecondTap } from '../common/TapShield';

const OPTIONS = ['Rename', 'Duplicate', 'Delete', 'Cancel'];
// The sheet is a window that no TapShield covers, and takes choices once it has slid in. So it waits out the rest.
const SLIDE_IN_MS = 225;

/** Returns a function that opens a project's menu. `actions` has a handler for each option, by its label. */
export default function useProjectMenu(isFull, actions) {
    const { showActionSheetWithOptions } = useActionSheet();
    const { bottom } = useSafeAreaInsets();
    const font = { fontFamily: fonts.regular };

    function choose(project, choice) {
        shieldFromSecondTap();
        actions[OPTIONS[choice]]?.(project);
    }

    const show = (project) =>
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
                useModal: true,
            },
            (choice) => choose(project, choice),
        );

    return (project) => setTimeout(() => show(project), DOUBLE_TAP_MS - SLIDE_IN_MS);
}
