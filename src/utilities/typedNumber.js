const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const DIGIT = /\p{Nd}/u;
const DIGITS = /\p{Nd}/gu;

/** Unicode keeps every script's digits in runs of ten from zero, and some runs follow one another. */
function digitValue(digit) {
    const code = digit.codePointAt(0);
    let first = code;
    while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
    return (code - first) % 10;
}

/** The number in a field's text, or null. Reads what the world's keypads type, with or without the field's unit. */
export function readNumber(text, unit = '') {
    const plain = text
        .replace(/[\uff01-\uff5e\u339c]/g, (fullWidth) => fullWidth.normalize('NFKC'))
        .replace(/[\u200b-\u200f\ufeff]/g, '')
        .replace(DIGITS, digitValue)
        .replace(/[\u2212\u2013]/, '-')
        .replace(/[,\u060c\u066b\u3002]/, '.')
        .trim()
        .toLowerCase();
    const digits = unit && plain.endsWith(unit) ? plain.slice(0, -unit.length).trim() : plain;
    // Adding zero turns -0 into 0.
    return NUMBER.test(digits) ? Number(digits) + 0 : null;
}
