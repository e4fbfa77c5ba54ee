import { useId, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Image, Path, Rect, Text } from 'react-native-svg';

import { reliefPicture } from '../../engine/relief';
import { heightLabel } from '../../engine/sizing';
import { grayPngUri } from '../../photo/writePng';
import { fonts, palette } from '../../styles/theme';
import { mm } from '../../utilities/format';

const MARGIN = { top: 36, right: 40, bottom: 26, left: 40 };
const MARK_GAP = 9;
const MARK_TEXT = { fill: palette.mint, fontFamily: fonts.bold, fontSize: 14, textAnchor: 'middle' };

/** The largest rectangle with the panel's proportions that leaves room for its marks. */
function frameIn(box, { widthMm, heightMm }) {
    const roomW = Math.max(1, box.width - MARGIN.left - MARGIN.right);
    const roomH = Math.max(1, box.height - MARGIN.top - MARGIN.bottom);
    const scale = Math.min(roomW / widthMm, roomH / heightMm);
    const [width, height] = [scale * widthMm, scale * heightMm];
    return { x: MARGIN.left + (roomW - width) / 2, y: MARGIN.top + (roomH - height) / 2, width, height };
}

/** The picture as the thickness gives it. `marks` is the size written on its edges, or null for dashes. */
export default function ToneView({ box, preview, marks = preview.size }) {
    const { relief, params, size } = preview;
    const uri = useMemo(() => grayPngUri(reliefPicture(relief, params)), [relief, params]);

    const clipId = useId();
    const frame = frameIn(box, size);
    const { x, y, width, height } = frame;
    const widthMark = marks ? mm(marks.widthMm) : '–';
    const heightMark = marks ? heightLabel(marks.heightMm) : '–';
    // The outer samples lie on the panel's edges, so half of each outer pixel hangs over and is clipped.
    const cellW = width / (size.gridW - 1);
    const cellH = height / (size.gridH - 1);
    const [top, right] = [y - MARK_GAP, x + width + MARK_GAP];

    return (
        <View
            accessible
            role="img"
            aria-label={`Tone illustration, not calibrated: ${widthMark} wide, ${heightMark} high`}
        >
            <Svg {...box}>
                <Defs>
                    <ClipPath id={clipId}>
                        <Rect {...frame} />
                    </ClipPath>
                </Defs>
                {uri && (
                    <Image
                        href={{ uri }}
                        x={x - cellW / 2}
                        y={y - cellH / 2}
                        width={width + cellW}
                        height={height + cellH}
                        preserveAspectRatio="none"
                        clipPath={`url(#${clipId})`}
                    />
                )}
                <Rect testID="tone-frame" {...frame} fill="none" stroke={palette.slate} strokeWidth={0.5} />
                <Path
                    d={`M${x} ${top - 4}v8m0-4h${width}m0-4v8M${right - 4} ${y}h8m-4 0v${height}m-4 0h8`}
                    fill="none"
                    stroke={palette.mint}
                />
                <Text x={x + width / 2} y={top - 7} {...MARK_TEXT}>
                    {widthMark}
                </Text>
                <Text transform={`translate(${right + 8} ${y + height / 2}) rotate(90)`} {...MARK_TEXT}>
                    {heightMark}
                </Text>
                <Text
                    x={box.width / 2}
                    y={box.height - 8}
                    fill={palette.grey}
                    fontFamily={fonts.regular}
                    fontSize={12}
                    textAnchor="middle"
                >
                    Tone illustration, not calibrated
                </Text>
            </Svg>
        </View>
    );
}
