// Spread the tones: the Brightness, Contrast and Gamma that bring a picture's used grays across the thickness range.
import { RANGES } from './params';
import { applyTone } from './tone';

// As shares of the way from black to white. They are symmetric, so they hold with Invert on.
const AIMS = { darkest: 0.03, lightest: 0.97, median: 0.5 };
const MEDIAN_WEIGHT = 0.5;
const ENOUGH_SHARE = 0.5;
const WORTHWHILE_GAIN = 0.1;

// Brightness is searched finely: under a high gamma, a hundredth of it moves black by a fifth of the range.
const HUNDREDTHS = { brightness: 1, contrast: 5, gamma: 10 };

function choicesOf(name) {
    const [first, last] = [RANGES[name].min, RANGES[name].max].map((end) => Math.round(100 * end));
    const length = (last - first) / HUNDREDTHS[name] + 1;
    return Array.from({ length }, (_, i) => (first + i * HUNDREDTHS[name]) / 100);
}

/** How far the picture's darkest or lightest gray is pushed past black or white, as a share of the way between. */
function overshoot({ darkest, lightest }, brightness, contrast) {
    const fromMiddle = (gray) => Math.abs((gray / 255 - 0.5) * contrast + brightness);
    return Math.max(fromMiddle(darkest), fromMiddle(lightest)) - 0.5;
}

/**
 * The `tone` that comes nearest to the aims without clipping, and the `widestShare` of the range that any tone reaches.
 * They depend on the picture's used grays alone, so search once for each picture.
 */
export function findSpread(used) {
    const { darkest, lightest, median } = used;
    const medianWeight = median === null ? 0 : MEDIAN_WEIGHT;
    const [allBrightnesses, gammas] = [choicesOf('brightness'), choicesOf('gamma')];
    let [tone, leastMiss, widestShare] = [null, Infinity, 0];
    for (const contrast of choicesOf('contrast')) {
        // The widest share may come with one step of clipping. More than that only loses range.
        const brightnesses = allBrightnesses.filter((each) => overshoot(used, each, contrast) <= 0.01);
        const clips = brightnesses.map((each) => overshoot(used, each, contrast) > 1e-9);
        // A brightness acts as a shift of the grays does, so one pass of the tone curve tries them all.
        const grays = brightnesses.flatMap((each) =>
            [darkest, lightest, median ?? 0].map((gray) => gray + (255 * each) / contrast),
        );
        for (const gamma of gammas) {
            const toned = applyTone(grays, { brightness: 0, contrast, gamma }, 0, 1);
            for (let i = 0; i < brightnesses.length; i++) {
                const dark = toned[3 * i];
                const light = toned[3 * i + 1];
                const miss =
                    (dark - AIMS.darkest) ** 2 +
                    (light - AIMS.lightest) ** 2 +
                    medianWeight * (toned[3 * i + 2] - AIMS.median) ** 2;
                if (light - dark > widestShare) widestShare = light - dark;
                if (miss >= leastMiss || clips[i]) continue;
                leastMiss = miss;
                tone = { brightness: brightnesses[i], contrast, gamma };
            }
        }
    }
    return { tone, widestShare };
}

/** The share of the thickness range that the used grays come to. */
function usedShare({ darkest, lightest }, { brightness, contrast, gamma }) {
    const [dark, light] = applyTone([darkest, lightest], { brightness, contrast, gamma }, 0, 1);
    return light - dark;
}

/**
 * What to tell of a picture that uses under half the range, given its `spread` from findSpread: 'spread' if that is
 * worth a tap, 'plain' if it has one tone, 'photoApp' if no setting brings it to half, and otherwise null.
 */
export function adviceFor(used, spread, params) {
    const share = usedShare(used, params);
    if (share >= ENOUGH_SHARE) return null;
    if (used.lightest - used.darkest < 1) return 'plain';
    if (usedShare(used, spread.tone) - share >= WORTHWHILE_GAIN) return 'spread';
    return spread.widestShare < ENOUGH_SHARE ? 'photoApp' : null;
}
