import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { midSection } from '../../engine/relief';
import { drawingSvg } from '../../kit/drawing';
import { sectionPlot } from '../../kit/sectionPlot';
import { fonts, shared } from '../../styles/theme';

export default function SectionView({ box, preview: { relief, params }, isWidthRefused }) {
    // A plot much taller than it is wide would show only spikes.
    const size = { width: box.width, height: Math.min(box.height, box.width) };
    const plot = sectionPlot(midSection(relief), params, { ...size, fontSize: 13, isWidthRefused });
    return (
        <View
            accessible
            role="img"
            aria-label="Section: thickness across the width at mid-height, in mm"
            style={[shared.fill, { justifyContent: 'center' }]}
        >
            <SvgXml xml={drawingSvg(plot, fonts.regular)} {...size} />
        </View>
    );
}
