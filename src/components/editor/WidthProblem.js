import { EXTREME_RATIOS, heightAt, heightProblem, nearestValidWidth } from '../../engine/sizing';
import { decimal, mm } from '../../utilities/format';
import Button from '../common/Button';
import Notice from '../common/Notice';

function cropAdvice({ originalWidthPx, originalHeightPx }) {
    const shape =
        originalWidthPx > originalHeightPx
            ? `no wider than ${decimal(EXTREME_RATIOS.wide)}:1`
            : `no taller than 1:${decimal(EXTREME_RATIOS.tall)}`;
    return `No width fits this photo. Crop it in a photo app to a shape ${shape}, then replace it here.`;
}

/** Why this width cannot be built from this photo, and the one step that mends it. Nothing, if it can. */
export default function WidthProblem({ photo, widthMm, onWidth, onReplace }) {
    const problem = heightProblem(heightAt(photo, widthMm));
    if (!problem) return null;
    const nearest = nearestValidWidth(photo, widthMm);
    return nearest ? (
        <Notice title={problem}>
            <Button label={`Use ${mm(nearest)}`} onPress={() => onWidth(nearest)} />
        </Notice>
    ) : (
        <Notice title={problem} detail={cropAdvice(photo)}>
            <Button label="Replace photo" onPress={onReplace} />
        </Notice>
    );
}
