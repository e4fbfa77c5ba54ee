// Pictures that are dark, pale or nearly blank: whether Spread the tones is offered for each, and the least share of
// the thickness range that it uses in the end.
import { draw } from './pictures';

/** Smooth hills of light and shade, from `from` to `to`, with more shade than light. */
const scene = (from, to) => (x, y) =>
    from + (to - from) * (0.5 + 0.3 * Math.sin(x / 23) + 0.2 * Math.cos(y / 17 + x / 41)) ** 1.2;
const ring = (ink) => (x, y) => (Math.abs(Math.hypot(x - 200, y - 150) - 60) < 1.4 ? ink : 255);
const disc = (radius, light, ground) => (x, y) => (Math.hypot(x - 300, y - 80) < radius ? light : ground(x, y));

export const TONE_PICTURES = [
    ['an ordinary photo', scene(0, 255), false, 0.85],
    ['a photo at a quarter of its brightness', scene(0, 64), true, 0.75],
    ['a very dark photo', scene(0, 36), true, 0.45],
    ['fog', scene(170, 252), true, 0.7],
    ['mid-grays only', scene(90, 166), true, 0.65],
    ['a signature on white', ring(0), false, 0.95],
    ['a moon in a black sky', disc(14, 235, () => 3), false, 0.85],
    ['a night scene with a lamp', disc(30, 250, scene(0, 50)), false, 0.85],
    ['pencil lines', ring(180), true, 0.7],
    ['a blank', () => 137, false, 0],
].map(([kind, shade, isOffered, leastShare]) => ({ kind, picture: draw(400, 300, shade), isOffered, leastShare }));
