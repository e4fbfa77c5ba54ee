import { StyleSheet, View } from 'react-native';

import { splitStep } from '../../kit/guidance';
import { shared } from '../../styles/theme';
import AppText from './AppText';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Keeps "0.4 mm", "45 mm/s" and "-coupon.stl" each on one line. */
const unbroken = (words) =>
    words.replace(/(\d) mm/g, `$1${NO_BREAK_SPACE}mm`).replace(/[-/](?=\w)/g, `$&${WORD_JOINER}`);

/** A paragraph of the guidance. A step's lines hang beside its number. */
export default function Paragraph({ text }) {
    const { number, words } = splitStep(text);
    return (
        <View accessible style={styles.line}>
            {number && <AppText style={styles.number}>{`${number} `}</AppText>}
            <AppText style={shared.fill}>{unbroken(words)}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row' },
    number: { minWidth: 22 },
});
