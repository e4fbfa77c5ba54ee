import { ScrollView, StyleSheet } from 'react-native';

import { boundingBox, meshCounts, meshPositions } from '../../engine/mesh';
import { shapeName } from '../../engine/params';
import { exactHeightLabel, exportSize } from '../../engine/sizing';
import { measuredBoxLabel, widthLabel } from '../../kit/facts';
import { palette } from '../../styles/theme';
import { count, gridSize, mm, mmRange } from '../../utilities/format';
import Fact from '../common/Fact';
import TitledCard from '../common/TitledCard';
import useUsedGrays, { usedThicknessFact } from './useUsedGrays';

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
export default function ModelPanel({ project: { photo, params }, preview: { relief, size }, exportBox }) {
    const used = usedThicknessFact(useUsedGrays({ photo, params }), params);
    const exported = exportSize(photo, params);
    const groups = {
        Dimensions: {
            Shape: shapeName(params.shape),
            [widthLabel(params)]: mm(exported.widthMm),
            Height: exactHeightLabel(exported.heightMm),
            Thickness: mmRange({ min: params.minThkMm, max: params.maxThkMm }),
            [used.label]: used.value,
        },
        'Export mesh': { ...meshFacts(exported), [exportBox.label]: exportBox.value },
        'Preview mesh': relief && {
            ...meshFacts(size),
            'Bounding box': measuredBoxLabel({ ...size, bbox: boundingBox(meshPositions(relief, params)) }),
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
