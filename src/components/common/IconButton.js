import { StyleSheet } from 'react-native';

import { TOUCH } from '../../styles/theme';
import Icon from './Icon';
import Tappable from './Tappable';

export default function IconButton({ icon, label, colour, size, style, ...props }) {
    return (
        <Tappable aria-label={label} style={[styles.target, style]} {...props}>
            <Icon name={icon} colour={colour} size={size} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    target: { alignItems: 'center', height: TOUCH, justifyContent: 'center', width: TOUCH },
});
