/** A number with at most `decimals` decimals and no trailing zeros. */
export const decimal = (value, decimals = 2) => String(Number(value.toFixed(decimals)));

export const mm = (value, decimals) => `${decimal(value, decimals)} mm`;

export const mmRange = ({ min, max }) => (decimal(min) === decimal(max) ? mm(min) : `${decimal(min)}–${mm(max)}`);

/** For an upper limit, which must not read lower than it is. */
export const roundedUp = (value) => Math.ceil(Number((10 * value).toFixed(6))) / 10;

export const boxSize = ({ x, y, z }) => `${decimal(x)} × ${decimal(y)} × ${mm(z)}`;

export const gridSize = ({ gridW, gridH }) => `${gridW} × ${gridH}`;

export const count = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export function fileSize(bytes) {
    if (bytes < 1000) return `${bytes} B`;
    return bytes < 999_500 ? `${Math.round(bytes / 1000)} kB` : `${decimal(bytes / 1e6, 1)} MB`;
}

const DAY = { year: 'numeric', month: 'short', day: 'numeric' };

export const shortDate = (iso) => new Date(iso).toLocaleDateString(undefined, DAY);

export const dateAndTime = (date) => date.toLocaleString(undefined, { ...DAY, hour: 'numeric', minute: '2-digit' });
