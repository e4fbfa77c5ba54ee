// For property tests: pictures with noise, uneven light and one small subject, and any tone that the fields take.
import * as fc from 'fast-check';

import { draw } from './pictures';
import { randomFrom } from './random.mjs';
import { scene } from './tones';

const level = fc.oneof(fc.nat(30), fc.nat(255));

export const anyPicture = fc
    .record({ from: level, span: level, shade: fc.nat(30), noise: fc.nat(8), subject: fc.option(level, { freq: 2 }) })
    .map(({ from, span, shade, noise, subject }) => {
        const random = randomFrom(from + span);
        const ground = scene(from, from + span);
        return draw(160, 60, (x, y) => {
            if (subject !== null && Math.hypot(x - 100, y - 30) < 3) return subject;
            return Math.min(255, ground(x, y) + (shade * x) / 160 + noise * random());
        });
    });

export const hundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100);

export const anyTone = fc.record({
    brightness: fc.oneof(fc.constant(0), hundredths(-100, 100)),
    contrast: fc.oneof(fc.constant(1), hundredths(50, 200)),
    gamma: fc.oneof(fc.constantFrom(1, 3), hundredths(30, 300)),
    invert: fc.boolean(),
});
