import { useMemo } from 'react';

import { selectionHaptic } from '../../device/haptics';
import { isArc, SHAPES } from '../../engine/params';
import { heightLabel, validWidths } from '../../engine/sizing';
import { mm, mmRange } from '../../utilities/format';
import Fact from '../common/Fact';
import TitledCard from '../common/TitledCard';
import Segmented from '../common/Segmented';
import NumberSetting from './NumberSetting';
import WidthProblem from './WidthProblem';

const SHAPE_OPTIONS = Object.entries(SHAPES).map(([shape, { label }]) => [shape, label]);

/** `size` is for the width as typed, and null while that is unreadable. */
export default function SizeSettings({ form, photo, params, size, onReplace }) {
    const widths = useMemo(() => validWidths(photo), [photo]);
    const show = (text) => (size ? text(size) : '–');

    function chooseShape(shape) {
        selectionHaptic();
        form.save({ shape });
    }

    return (
        <TitledCard>
            <NumberSetting
                form={form}
                name="widthMm"
                label="Width"
                value={params.widthMm}
                step={1}
                band={widths}
                hint={widths && `${mmRange(widths)} for this photo`}
            />
            <Fact label="Height" testID="height" value={show(({ heightMm }) => heightLabel(heightMm))} />
            <WidthProblem
                photo={photo}
                widthMm={size?.widthMm ?? params.widthMm}
                onWidth={(widthMm) => form.setNumber('widthMm', widthMm)}
                onReplace={onReplace}
            />
            <Segmented label="Shape" options={SHAPE_OPTIONS} value={params.shape} onChange={chooseShape} />
            {isArc(params.shape) && (
                <>
                    <Fact label="Developed width" value={show(({ widthMm }) => mm(widthMm))} />
                    <Fact
                        label="Bounding width"
                        value={show(({ largestBox }) => `up to ${mm(Math.ceil(largestBox.x * 10) / 10)}`)}
                    />
                </>
            )}
        </TitledCard>
    );
}
