import { topOutline } from '../../src/engine/mesh';
import { DEFAULT_PARAMS } from '../../src/engine/params';
import { makePreview } from '../../src/engine/preview';
import { reliefPicture } from '../../src/engine/relief';
import { sampleGrid } from '../../src/engine/sampling';
import { previewSize } from '../../src/engine/sizing';
import { runNow } from '../../src/utilities/pacing';
import { card } from '../support/pictures';

const PHOTO = { originalWidthPx: 400, originalHeightPx: 300 };

function previewOf(changes) {
    const params = { ...DEFAULT_PARAMS, ...changes };
    return makePreview(runNow(sampleGrid(card(400, 300), previewSize(PHOTO, params))), PHOTO, params);
}

test.each([
    [{}, [0, 255, 128]],
    [{ minThkMm: 1.2, maxThkMm: 5 }, [0, 255, 128]],
    [{ flipH: true }, [255, 0, 128]],
    [{ invert: true }, [255, 0, 127]],
])('with %j, the Tone picture has %j at its top corners and centre', (changes, grays) => {
    const { relief, params } = previewOf(changes);
    const { data, width, height } = reliefPicture(relief, params);
    expect([data[0], data[width - 1], data[(height / 2) * width + width / 2]]).toEqual(grays);
});

test('the outline from above is as thick as the darkest point of each column', () => {
    const { relief, params } = previewOf({});
    const depthAt = (x) =>
        Math.max(...topOutline(relief, params).flatMap(([at, z]) => (Math.abs(at - x) < 1 ? z : [])));
    expect([-40, 0, 40].map((x) => depthAt(x).toFixed(1))).toEqual(['3.0', '1.9', '0.8']);
});
