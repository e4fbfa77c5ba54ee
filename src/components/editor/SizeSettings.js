import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { selectionHaptic } from '../../device/haptics';
import { isArc, SHAPES } from '../../engine/params';
import { heightLabel, statedBox, validWidths } from '../../engine/sizing';
import { shared } from '../../styles/theme';
import { mm, mmRange } from '../../utilities/format';
import Button from '../common/Button';
import Fact from '../common/Fact';
import Segmented from '../common/Segmented';
import TitledCard from '../common/TitledCard';
import SizeProblem from '../model/SizeProblem';
import NumberSetting from './NumberSetting';

const SHAPE_OPTIONS = Object.entries(SHAPES).map(([shape, { label }]) => [shape, label]);

/** `size` is null while the typed width is refused. */
function SizeSettings({ form, photo, widthMm, shape, size, onDialog }) {
    const widths = useMemo(() => validWidths(photo), [photo]);
    const show = (text) => (size ? text(size) : '–');

    function chooseShape(chosen) {
        selectionHaptic();
        form.saveValues({ shape: chosen });
    }

    const problem = (
        <SizeProblem
            photo={photo}
            widthMm={widthMm}
            onWidth={(nearest) => form.saveValues({ widthMm: nearest })}
            onReplace={() => onDialog({ replacing: true })}
        />
    );

    return (
        <TitledCard>
            {!widths && problem}
            <NumberSetting
                form={form}
                name="widthMm"
                value={widthMm}
                step={1}
                band={widths}
                hint={widths && `${mmRange(widths)} for this photo`}
            />
            {widths && size && problem}
            <View style={shared.row}>
                <View style={shared.fill}>
                    <Fact label="Height" testID="height" value={show(({ heightMm }) => heightLabel(heightMm))} />
                </View>
                <Button quiet label="Fit height" disabled={!widths} onPress={() => onDialog({ fitting: true })} />
            </View>
            <Segmented label="Shape" options={SHAPE_OPTIONS} value={shape} onChange={chooseShape} />
            {isArc(shape) && (
                <>
                    <Fact label="Developed width" value={show(() => mm(widthMm))} />
                    <Fact label="Bounding width" value={show(() => `up to ${mm(statedBox(size).x)}`)} />
                </>
            )}
        </TitledCard>
    );
}

export default memo(SizeSettings);
