// Pictures that are dark, pale or nearly blank: the `advice` that each gets, and the least share of the thickness range
// that it uses in the end.
import { draw } from './pictures';

/** Smooth hills of light and shade, from `from` to `to`, with more shade than light. */
export const scene = (from, to) => (x, y) =>
    from + (to - from) * (0.5 + 0.3 * Math.sin(x / 23) + 0.2 * Math.cos(y / 17 + x / 41)) ** 1.2;
const ring = (ink, paper) => (x, y) => (Math.abs(Math.hypot(x - 200, y - 150) - 60) < 1.4 ? ink : paper(x, y));
const disc = (radius, light, ground) => (x, y) => (Math.hypot(x - 300, y - 80) < radius ? light : ground(x, y));
const figure = (shade) => (x, y) => (Math.hypot(x - 150, y - 170) < 120 ? shade(x, y) : 0);
const margin = (inside) => (x, y) => (Math.min(x, y, 400 - x, 300 - y) < 6 ? 255 : inside(x, y));

export const TONE_PICTURES = [
    ['an ordinary photo', scene(0, 255), null, 0.85],
    ['a photo at a quarter of its brightness', scene(0, 64), 'dark', 0.75],
    ['a very dark photo', scene(0, 36), 'dark', 0.45],
    ['fog', scene(170, 252), 'faint', 0.7],
    ['mid-grays only', scene(90, 166), 'faint', 0.65],
    ['a signature on white', ring(0, () => 255), null, 0.95],
    ['a signature in uneven light', ring(10, (x) => 255 - x / 14), null, 0.8],
    ['a moon in a black sky', disc(14, 235, () => 3), null, 0.85],
    ['a moon in a glowing sky', disc(14, 235, (_, y) => 4 + y / 20), 'dark', 0.85],
    ['a moon over a lit horizon', disc(14, 235, (_, y) => (y < 200 ? 2 : 40)), 'dark', 0.85],
    ['a night scene with a lamp', disc(30, 250, scene(0, 50)), 'dark', 0.8],
    ['a candlelit figure on black', disc(8, 255, figure(scene(8, 45))), 'dark', 0.8],
    ['a dim room with a lamp', disc(20, 250, scene(3, 20)), 'dark', 0.8],
    ['a dark scan with a white margin', margin(scene(0, 64)), 'dark', 0.8],
    ['pencil lines', ring(180, () => 255), 'faint', 0.7],
    ['a blank', () => 137, 'plain', 0],
].map(([kind, shade, advice, leastShare]) => ({
    kind,
    picture: draw(400, 300, shade),
    advice,
    isOffered: advice === 'dark' || advice === 'faint',
    leastShare,
}));
