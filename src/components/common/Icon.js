import Svg, { Path } from 'react-native-svg';

import { palette } from '../../styles/theme';

const STROKES = {
    add: 'M12 4v16M4 12h16',
    back: 'M15 4l-8 8 8 8',
    done: 'M5 13l4.5 4.5L19 7',
    info: 'M12 2.5a9.5 9.5 0 1 0 0 19a9.5 9.5 0 1 0 0-19M12 11v6M12 7.2v.3',
    menu: 'M12 4.5a.8.8 0 1 0 .01 0M12 11.2a.8.8 0 1 0 .01 0M12 17.9a.8.8 0 1 0 .01 0',
    share: 'M12 15V3M8 7l4-4 4 4M7 11H5v10h14V11h-2',
};

export default function Icon({ name, size = 24, colour = palette.charcoal }) {
    return (
        <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
            <Path
                d={STROKES[name]}
                fill="none"
                stroke={colour}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
