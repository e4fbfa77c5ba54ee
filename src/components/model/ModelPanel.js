import { ScrollView, StyleSheet } from 'react-native';

import { boundingBox, meshCounts, meshPositions } from '../../engine/mesh';
import { shapeName } from '../../engine/params';
import { rangeOf } from '../../engine/range';
import { exportSize, heightLabel } from '../../engine/sizing';
import { widthLabel } from '../../kit/facts';
import { palette } from '../../styles/theme';
import { boxSize, count, gridSize, mm, mmRange } from '../../utilities/format';
import Fact from '../common/Fact';
import TitledCard from '../common/TitledCard';

function meshFacts(size) {
    const { vertices, triangles } = meshCounts(size);
    return {
        Grid: gridSize(size),
        Spacing: mm(size.spacingMm),
        Vertices: count(vertices),
        Triangles: count(triangles),
    };
}

/** The tablet Inspector's figures. */
export default function ModelPanel({ project: { photo, params }, preview: { relief, size } }) {
    const exported = exportSize(photo, params);
    const groups = {
        Dimensions: {
            Shape: shapeName(params.shape),
            [widthLabel(params)]: mm(exported.widthMm),
            Height: heightLabel(exported.heightMm),
            Thickness: mmRange({ min: params.minThkMm, max: params.maxThkMm }),
        },
        'Export mesh': { ...meshFacts(exported), 'Bounding box, up to': boxSize(exported.largestBox) },
        'Preview mesh': relief && {
            ...meshFacts(size),
            'Bounding box': boxSize(boundingBox(meshPositions(relief, params))),
            'Thickness used': mmRange(rangeOf(relief.thickness)),
        },
    };
    return (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
            {Object.entries(groups).map(([heading, facts]) => (
                <TitledCard key={heading} heading={heading}>
                    {Object.entries(facts ?? {}).map(([label, value]) => (
                        <Fact key={label} label={label} value={value} testID={`${heading}: ${label}`} />
                    ))}
                </TitledCard>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    panel: { borderLeftColor: palette.grey, borderLeftWidth: StyleSheet.hairlineWidth, flexGrow: 0, width: 290 },
    content: { gap: 10, padding: 10 },
});
