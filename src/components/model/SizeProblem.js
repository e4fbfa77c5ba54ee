import { EXTREME_RATIOS, HEIGHT_MM, heightAt, heightProblem, nearestValidWidth } from '../../engine/sizing';
import { decimal, mm, mmRange } from '../../utilities/format';
import Button from '../common/Button';
import Notice from '../common/Notice';

const RANGE = `Height must be ${mmRange(HEIGHT_MM)}.`;

function cropAdvice({ originalWidthPx, originalHeightPx }) {
    const shape =
        originalWidthPx > originalHeightPx
            ? `no wider than ${decimal(EXTREME_RATIOS.wide)}:1`
            : `no taller than 1:${decimal(EXTREME_RATIOS.tall)}`;
    return `Crop it in a photo app to a shape ${shape}.`;
}

/** Why this width cannot be built from this photo, and given its handler, the one step that mends it. */
export default function SizeProblem({ photo, widthMm, onWidth, onReplace }) {
    const problem = heightProblem(heightAt(photo, widthMm));
    if (!problem) return null;
    const nearest = nearestValidWidth(photo, widthMm);
    return nearest ? (
        <Notice beside title={problem} detail={RANGE}>
            {onWidth && <Button label={`Use ${mm(nearest)}`} onPress={() => onWidth(nearest)} />}
        </Notice>
    ) : (
        <Notice title="No width fits this photo" detail={`${RANGE} ${cropAdvice(photo)}`}>
            {onReplace && <Button label="Replace photo" onPress={onReplace} />}
        </Notice>
    );
}
