import { ActivityIndicator } from 'react-native';

import { palette, shared } from '../../styles/theme';

export default function Spinner({ label }) {
    return <ActivityIndicator aria-label={label} color={palette.raspberry} size="large" style={shared.fill} />;
}
