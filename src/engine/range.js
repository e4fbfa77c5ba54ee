/** The least and greatest of every `stride`-th value from `start`. */
export function rangeOf(values, start = 0, stride = 1) {
    let min = Infinity;
    let max = -Infinity;
    for (let i = start, end = values.length; i < end; i += stride) {
        const value = values[i];
        if (value < min) min = value;
        if (value > max) max = value;
    }
    return { min, max };
}
