import { useId, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path, Rect, Text } from 'react-native-svg';

import { topOutline } from '../../engine/mesh';
import { reliefPicture } from '../../engine/relief';
import { heightLabel, statedBox } from '../../engine/sizing';
import { grayPngUri } from '../../photo/writePng';
import { fonts, palette } from '../../styles/theme';
import { mm } from '../../utilities/format';
import SteadyImage from './SteadyImage';
import { toneLayout } from './toneLayout';

const MARK_GAP = 8;
const MARK_TEXT = { fill: palette.mint, fontFamily: fonts.bold, fontSize: 14, textAnchor: 'middle' };
const CAPTION_TEXT = { fill: palette.grey, fontFamily: fonts.regular, fontSize: 12, textAnchor: 'middle' };

/** The front is toward the bottom of the screen, as for someone who leans over the panel. */
const outlinePath = (points, { scale, outline: { centreX, y } }) =>
    `M${points.map(([x, z]) => `${(centreX + scale * x).toFixed(1)} ${(y + scale * z).toFixed(1)}`).join('L')}Z`;

/** The picture as the thickness gives it, and the panel's outline from above. A refused width has dashes for sizes. */
export default function ToneView({ box, preview, isWidthRefused }) {
    const { relief, params, size } = preview;
    const uri = useMemo(() => grayPngUri(reliefPicture(relief, params)), [relief, params]);
    const points = useMemo(() => topOutline(relief, params), [relief, params]);

    const clipId = useId();
    const layout = toneLayout(box, size);
    const { x, y, width, height } = layout.frame;
    const upTo = statedBox(size);
    const footprint = `up to ${upTo.x} × ${mm(upTo.z)}`;
    const [widthMark, heightMark, outlineMark] = [mm(size.widthMm), heightLabel(size.heightMm), footprint].map(
        (mark) => (isWidthRefused ? '–' : mark),
    );
    const outlineLabel = layout.isBeside ? ['From above:', outlineMark] : [`From above: ${outlineMark}`];
    // The outer samples lie on the panel's edges, so half of each outer pixel hangs over and is clipped.
    const cellW = width / (size.gridW - 1);
    const cellH = height / (size.gridH - 1);
    const [top, right] = [y - MARK_GAP, x + width + MARK_GAP];

    return (
        <View
            accessible
            role="img"
            aria-label={`Tone illustration, not calibrated: ${widthMark} wide, ${heightMark} high. ${outlineLabel.join(' ')}`}
        >
            <Svg {...box}>
                <Defs>
                    <ClipPath id={clipId}>
                        <Rect {...layout.frame} />
                    </ClipPath>
                </Defs>
                <SteadyImage
                    uri={uri}
                    x={x - cellW / 2}
                    y={y - cellH / 2}
                    width={width + cellW}
                    height={height + cellH}
                    preserveAspectRatio="none"
                    clipPath={`url(#${clipId})`}
                />
                <Rect testID="tone-frame" {...layout.frame} fill="none" stroke={palette.slate} strokeWidth={0.5} />
                <Path
                    d={`M${x} ${top - 4}v8m0-4h${width}m0-4v8M${right - 4} ${y}h8m-4 0v${height}m-4 0h8`}
                    fill="none"
                    stroke={palette.mint}
                />
                <Text x={x + width / 2} y={top - 6} {...MARK_TEXT}>
                    {widthMark}
                </Text>
                <Text transform={`translate(${right + 7} ${y + height / 2}) rotate(90)`} {...MARK_TEXT}>
                    {heightMark}
                </Text>
                <Path testID="top-outline" d={outlinePath(points, layout)} fill={palette.offWhite} />
                {outlineLabel.map((line, i) => (
                    <Text key={i} x={layout.outline.centreX} y={layout.labelY + 15 * i} {...CAPTION_TEXT}>
                        {line}
                    </Text>
                ))}
                <Text x={box.width / 2} y={box.height - 6} {...CAPTION_TEXT}>
                    Tone illustration, not calibrated
                </Text>
            </Svg>
        </View>
    );
}
