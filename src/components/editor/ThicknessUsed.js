import { toneAdvice, usedThickness } from '../../engine/usedThickness';
import { mmRange } from '../../utilities/format';
import AppText from '../common/AppText';
import Fact from '../common/Fact';
import useUsedGrays from '../model/useUsedGrays';
import { FIELD_LABELS } from './useParamsForm';

function adviceText(advice) {
    const moves = Object.entries(advice).map(([name, value]) => `${FIELD_LABELS[name]} to ${value}`);
    return moves.length > 0
        ? `Under half the range, so it will print flat. Set ${moves.join(', then ')}.`
        : 'Under half the range, which is all that this photo can give. Add contrast in a photo app.';
}

/** A screen shows a dark photo well enough that its print would come as a surprise. */
export default function ThicknessUsed({ photo, params }) {
    const grays = useUsedGrays(photo, params);
    const advice = grays && toneAdvice(grays, params);
    return (
        <>
            <Fact
                label="Thickness used"
                testID="thickness-used"
                value={grays ? mmRange(usedThickness(grays, params)) : '–'}
            />
            {advice && <AppText kind="error">{adviceText(advice)}</AppText>}
        </>
    );
}
