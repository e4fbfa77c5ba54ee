const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** The number in a field's text, or null. Reads what the world's keypads type, with or without the field's unit. */
export function readNumber(text, unit = '') {
    const plain = text
        .replace(/[\uff01-\uff5e\u339c]/g, (fullWidth) => fullWidth.normalize('NFKC'))
        .replace(/[\u200b-\u200f\ufeff]/g, '')
        .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) & 15)
        .replace(/[\u2212\u2013]/, '-')
        .replace(/[,\u066b]/, '.')
        .trim()
        .toLowerCase();
    const digits = unit && plain.endsWith(unit) ? plain.slice(0, -unit.length).trim() : plain;
    // Adding zero turns -0 into 0.
    return NUMBER.test(digits) ? Number(digits) + 0 : null;
}
