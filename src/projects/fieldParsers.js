// How each field's text becomes a saved value. A parser returns { value } or { error }.
import * as v from 'valibot';

import { RANGES } from '../engine/params';
import { validHeights, widthForHeight } from '../engine/sizing';
import { mmRange } from '../utilities/format';
import { readNumber } from '../utilities/typedNumber';
import { nameSchema, notesSchema } from './record';

const numberParser =
    ({ min, max, decimals, unit }) =>
    (text) => {
        const value = readNumber(text, unit);
        const range = `from ${min} to ${max}${unit ? ` ${unit}` : ''}`;
        if (value === null) return { error: `Enter a number ${range}` };
        if (value < min || value > max) return { error: `Must be ${range}` };
        if (value !== Number(value.toFixed(decimals)))
            return { error: `Use steps of ${(10 ** -decimals).toFixed(decimals)}` };
        return { value };
    };

const textParser = (schema) => (text) => {
    const { success, output, issues } = v.safeParse(schema, text);
    return success ? { value: output } : { error: issues[0].message };
};

export const NUMBER_PARSERS = Object.fromEntries(
    Object.entries(RANGES).map(([key, range]) => [key, numberParser(range)]),
);

export const TEXT_PARSERS = { name: textParser(nameSchema), notes: textParser(notesSchema) };

/** For Fit height: a height that some width of this photo gives. */
export const heightParser = (photo) => (text) => {
    const value = readNumber(text, 'mm');
    const isGiven = value !== null && widthForHeight(photo, value) !== null;
    return isGiven ? { value } : { error: `Enter a height of ${mmRange(validHeights(photo))}` };
};
