import AppText from '../common/AppText';
import Fact from '../common/Fact';
import useThicknessUsed from '../model/useThicknessUsed';
import { FIELD_LABELS } from './useParamsForm';

function adviceText(advice) {
    const moves = Object.entries(advice).map(([name, value]) => `${FIELD_LABELS[name]} to ${value}`);
    return moves.length > 0
        ? `Under half the range, so it will print flat. Set ${moves.join(', then ')}.`
        : 'Under half the range, which is all that this photo can give. Add contrast in a photo app.';
}

/** A screen shows a dark photo well enough that its print would come as a surprise. */
export default function ThicknessUsed({ photo, params }) {
    const { label, advice } = useThicknessUsed(photo, params);
    return (
        <>
            <Fact label="Thickness used" testID="thickness-used" value={label} />
            {advice && <AppText kind="error">{adviceText(advice)}</AppText>}
        </>
    );
}
