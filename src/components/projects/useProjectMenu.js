import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMIT_NOTICE } from '../../projects/limit';
import { fonts, palette } from '../../styles/theme';

const OPTIONS = ['Rename', 'Duplicate', 'Delete', 'Cancel'];

/** Returns a function that opens a project's menu. `actions` has a handler for each option, by its label. */
export default function useProjectMenu(isFull, actions) {
    const { showActionSheetWithOptions } = useActionSheet();
    const { bottom } = useSafeAreaInsets();
    const font = { fontFamily: fonts.regular };
    return (project) =>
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
                messageTextStyle: font,
                titleTextStyle: { fontFamily: fonts.bold, color: palette.charcoal },
                containerStyle: { paddingBottom: bottom },
                useModal: true,
            },
            (choice) => actions[OPTIONS[choice]]?.(project),
        );
}
