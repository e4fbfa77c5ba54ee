import { RANGES } from '../../src/engine/params';
import { NUMBER_PARSERS, TEXT_PARSERS } from '../../src/projects/fieldParsers';
import { readNumber } from '../../src/utilities/typedNumber';

test.each([
    ['widthMm', '100,5', 100.5],
    ['widthMm', '100.50', 100.5],
    ['widthMm', ' 100 ', 100],
    ['widthMm', '100 mm', 100],
    ['widthMm', '100\u00a0MM', 100],
    ['widthMm', '100.', 100],
    ['widthMm', '１００．５ｍｍ', 100.5],
    ['widthMm', '١٠٠٫٥', 100.5],
    ['widthMm', '८०', 80],
    ['widthMm', '৮০.৫', 80.5],
    ['widthMm', '၈၀', 80],
    ['widthMm', '๘๐ mm', 80],
    ['widthMm', '80。5', 80.5],
    ['widthMm', '180', 180],
    ['minThkMm', ',84', 0.84],
    ['brightness', '−0,25', -0.25],
    ['brightness', '+.3', 0.3],
    ['brightness', '-0', 0],
])('%s reads %j as %f', (name, text, value) => {
    expect(NUMBER_PARSERS[name](text)).toEqual({ value });
});

test.each(['', 'mm', 'abc', '10 cm', '4 in', '1e2', '0x64', '1,000.5', '1 00', '100..5', 'Infinity', '10²'])(
    'a width of %j is not guessed at',
    (text) => {
        expect(NUMBER_PARSERS.widthMm(text)).toEqual({ error: 'Enter a number from 50 to 180 mm' });
    },
);

test.each([
    ['widthMm', '49.9', 'Must be from 50 to 180 mm'],
    ['widthMm', '100.55', 'Use steps of 0.1'],
    ['gamma', '3.01', 'Must be from 0.3 to 3'],
    ['gamma', '1 mm', 'Enter a number from 0.3 to 3'],
])('%s refuses %j: %s', (name, text, error) => {
    expect(NUMBER_PARSERS[name](text)).toEqual({ error });
});

test('the digits of every numbering system are read', () => {
    const written = Intl.supportedValuesOf('numberingSystem')
        .map((numberingSystem) =>
            new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(1234567890),
        )
        .filter((text) => /^\p{Nd}+$/u.test(text));
    expect(written.length).toBeGreaterThan(60);
    expect(written.filter((text) => readNumber(text) !== 1234567890)).toEqual([]);
});

test('no valid minimum thickness reaches a valid maximum', () => {
    expect(RANGES.minThkMm.max).toBeLessThan(RANGES.maxThkMm.min);
});

test('a name is one line of 1 to 60 characters, and notes are kept as typed', () => {
    expect(TEXT_PARSERS.name('  a\n b ')).toEqual({ value: 'a b' });
    expect(TEXT_PARSERS.name('🌄'.repeat(60))).toEqual({ value: '🌄'.repeat(60) });
    expect(TEXT_PARSERS.name(' ')).toEqual({ error: 'Enter a name' });
    expect(TEXT_PARSERS.name('x'.repeat(61))).toEqual({ error: 'Use at most 60 characters' });
    expect(TEXT_PARSERS.notes(' a\n\nb ')).toEqual({ value: ' a\n\nb ' });
    expect(TEXT_PARSERS.notes('x'.repeat(2001))).toEqual({ error: 'Use at most 2000 characters' });
});
