// Spread the tones: the Brightness, Contrast and Gamma that bring a picture's used grays across the thickness range.
// Toned values run from 0 for black to 1 for white, before Invert. The rise is how far the 80th percentile lies above
// the darkest: merely lifting black gains none, so a plain ground needs no rule of its own.
import { RANGES } from './params';
import { applyTone } from './tone';

const AIMS = { darkest: 0.03, lightest: 0.97, leastRise: 0.55 };
// Without a cost of its own, an extreme gamma would be chosen for a slight gain at the ends.
const WEIGHTS = { rise: 0.5, gamma: 0.02 };
const ENOUGH_SHARE = 0.5;
const DARK = 0.25;
const WORTHWHILE_GAIN = 0.1;

// Brightness is searched finely: under a high gamma, a hundredth of it moves black by a fifth of the range.
const HUNDREDTHS = { brightness: 1, contrast: 5, gamma: 10 };

function choicesOf(name) {
    const [first, last] = [RANGES[name].min, RANGES[name].max].map((end) => Math.round(100 * end));
    const length = (last - first) / HUNDREDTHS[name] + 1;
    return Array.from({ length }, (_, i) => (first + i * HUNDREDTHS[name]) / 100);
}

function clips({ darkest, lightest }, brightness, contrast) {
    const fromMiddle = (gray) => Math.abs((gray / 255 - 0.5) * contrast + brightness);
    return Math.max(fromMiddle(darkest), fromMiddle(lightest)) > 0.5 + 1e-9;
}

/** The tone that comes nearest to the aims without clipping. */
export function findSpread(used) {
    const { darkest, lightest, high } = used;
    const [allBrightnesses, gammas] = [choicesOf('brightness'), choicesOf('gamma')];
    let [tone, leastMiss] = [null, Infinity];
    for (const contrast of choicesOf('contrast')) {
        const brightnesses = allBrightnesses.filter((each) => !clips(used, each, contrast));
        // A brightness acts as a shift of the grays does, so one pass of the tone curve tries them all.
        const grays = brightnesses.flatMap((each) =>
            [darkest, lightest, high].map((gray) => gray + (255 * each) / contrast),
        );
        for (const gamma of gammas) {
            const toned = applyTone(grays, { brightness: 0, contrast, gamma }, 0, 1);
            const gammaCost = WEIGHTS.gamma * Math.log(gamma) ** 2;
            for (let i = 0; i < brightnesses.length; i++) {
                const rise = toned[3 * i + 2] - toned[3 * i];
                const miss =
                    (toned[3 * i] - AIMS.darkest) ** 2 +
                    (toned[3 * i + 1] - AIMS.lightest) ** 2 +
                    WEIGHTS.rise * Math.max(0, AIMS.leastRise - rise) ** 2 +
                    gammaCost;
                if (miss >= leastMiss) continue;
                leastMiss = miss;
                tone = { brightness: brightnesses[i], contrast, gamma };
            }
        }
    }
    return tone;
}

// The search depends on the grays alone, and advice is asked for at each saved edit.
const searched = new WeakMap();

function spreadOf(used) {
    if (!searched.has(used)) searched.set(used, findSpread(used));
    return searched.get(used);
}

/** The `share` of the thickness range that a tone gives these grays, their `high` percentile and its `rise`. */
function outcome(used, { brightness, contrast, gamma }) {
    const [dark, light, high] = applyTone(
        [used.darkest, used.lightest, used.high],
        { brightness, contrast, gamma },
        0,
        1,
    );
    return { share: light - dark, high, rise: high - dark };
}

/**
 * What to tell of a picture as it stands, or null. Its `kind` is 'dark' or 'faint' with the `tone` to offer, 'photoApp'
 * if it is faint and a tap would gain too little, or 'plain' if it has one tone.
 */
export function adviceFor(used, params) {
    if (used.lightest - used.darkest < 1) return { kind: 'plain' };
    const now = outcome(used, params);
    const isFaint = now.share < ENOUGH_SHARE;
    const isDark = now.high < DARK && !params.invert;
    if (!isFaint && !isDark) return null;

    const tone = spreadOf(used);
    const after = outcome(used, tone);
    if (isDark && after.rise - now.rise >= WORTHWHILE_GAIN) return { kind: 'dark', tone };
    if (!isFaint) return null;
    return after.share - now.share >= WORTHWHILE_GAIN ? { kind: 'faint', tone } : { kind: 'photoApp' };
}
