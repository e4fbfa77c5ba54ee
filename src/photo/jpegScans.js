// Steps over a JPEG's Huffman-coded blocks (ITU-T T.81, annexes F and G) to find where they end. It makes no pixels.
import { cutShort } from './refusals';

const UNITS_PER_SLICE = 64;
// The format's own limits: eight tables of 256 symbols, and ten blocks to a unit.
const MOST_TABLE_BYTES = 8 * (17 + 256);
const MOST_BLOCKS_PER_UNIT = 10;
// A restart marker follows its blocks at once, or after a little padding.
const MOST_RESTART_PADDING = 1024;
// Some phones stop a few bytes early. This many last blocks may be short, if they are no more than this share of all.
const FORGIVEN = { blocks: 16, share: 0.01 };

/** The tables of a segment, by their class and number, each as its code `counts` by length and its `symbols`. */
export function huffmanTables(body) {
    const tables = {};
    for (let at = 0; at + 17 <= Math.min(body.length, MOST_TABLE_BYTES);) {
        const counts = body.subarray(at + 1, at + 17);
        const end = at + 17 + counts.reduce((sum, count) => sum + count);
        tables[body[at]] = { counts, symbols: body.subarray(at + 17, end) };
        at = end;
    }
    return tables;
}

/** For any next 16 bits: the code's length times 256, plus its symbol. Zero where no code starts that way. */
function lookupFor(table) {
    const lookup = new Uint16Array(65_536);
    let [at, symbol] = [0, 0];
    table?.counts.forEach((count, i) => {
        for (let k = 0; k < count; k++) lookup.fill(256 * (i + 1) + table.symbols[symbol++], at, (at += 32_768 >> i));
    });
    return lookup;
}

function createBitReader(bytes, start, end) {
    let at = start;
    let held = 0;
    let count = 0;
    // Zeros that stand in for bytes beyond a marker or the end, so that 16 bits can always be looked at.
    let invented = 0;

    function refill() {
        for (; count < 16; count += 8) {
            const byte = at < end ? bytes[at] : -1;
            const isData = byte === 0xff ? bytes[at + 1] === 0 : byte >= 0;
            held = (held << 8) | (isData ? byte : 0);
            if (isData) at += byte === 0xff ? 2 : 1;
            else invented += 8;
        }
    }

    return {
        take(bits) {
            if (count < bits) refill();
            return (held >> (count -= bits)) & ((1 << bits) - 1);
        },
        symbol(lookup) {
            if (count < 16) refill();
            const entry = lookup[(held >> (count - 16)) & 0xffff];
            if (entry === 0) throw cutShort();
            count -= entry >> 8;
            return entry & 255;
        },
        /** Where the data read so far ends, give or take two bytes. */
        position: () => at,
        hasRunOut: () => invented > count,
        /** Goes on after the next restart marker. Without one, there is no more data. */
        restart() {
            const latest = Math.min(end, at + MOST_RESTART_PADDING);
            while (at < latest && !(bytes[at] === 0xff && bytes[at + 1] >= 0xd0 && bytes[at + 1] < 0xd8)) at++;
            [at, count, invented] = [at < latest ? at + 2 : end, 0, 0];
        },
    };
}

// These two step over one block's AC coefficients, and return how many further blocks have no new ones. `nonzero`
// marks the coefficients that earlier scans set, each of which takes one bit in a refining scan. A block's first
// mark, having no AC coefficient of its own, says whether it has any.

function skipFirst({ symbol, take }, lookup, first, last, emptyBlocks, nonzero, block) {
    if (emptyBlocks > 0) return emptyBlocks - 1;
    for (let k = first; k <= last; k++) {
        const code = symbol(lookup);
        const run = code >> 4;
        const size = code & 15;
        if (size === 0 && run < 15) return (1 << run) + take(run) - 1;
        k += run;
        take(size);
        if (nonzero && size) nonzero[block] = nonzero[block + k] = 1;
    }
    return 0;
}

function skipRefining({ symbol, take }, lookup, first, last, emptyBlocks, nonzero, block) {
    let left = emptyBlocks;
    for (let k = first; k <= last; k++) {
        const code = left > 0 ? 0 : symbol(lookup);
        const isNew = code & 15;
        let zeros = code >> 4;
        if (isNew) take(1);
        else if (left === 0 && zeros < 15) left = (1 << zeros) + take(zeros);
        for (; k <= last; k++) {
            if (nonzero[block + k]) take(1);
            else if (left === 0 && zeros-- === 0) break;
        }
        if (isNew) nonzero[block] = nonzero[block + k] = 1;
    }
    return Math.max(0, left - 1);
}

/** A scan of one component codes its blocks one by one. Any other codes them in units that cover the same pixels. */
function unitsOf({ width, height, components }, parts) {
    const { across, down } = parts.length === 1 ? parts[0].component : { across: 1, down: 1 };
    const most = (key) => Math.max(...components.map((component) => component[key]));
    return Math.ceil((width * across) / most('across') / 8) * Math.ceil((height * down) / most('down') / 8);
}

function* skipScan(bytes, frame, { parts, first, last, refines, restartInterval, start, end }) {
    const counts = parts.map(({ component }) => component?.across * component?.down);
    const blockCount = parts.length === 1 ? 1 : counts.reduce((sum, count) => sum + count, 0);
    if (!counts.every(Boolean) || blockCount === 0 || blockCount > MOST_BLOCKS_PER_UNIT) throw cutShort();
    const reader = createBitReader(bytes, start, end);
    const units = unitsOf(frame, parts);
    const blocks = parts.flatMap(({ dc, ac }, i) =>
        Array(parts.length === 1 ? 1 : counts[i]).fill([lookupFor(dc), lookupFor(ac)]),
    );
    const nonzero = frame.isProgressive && last > 0 && (parts[0].component.nonzero ??= new Uint8Array(64 * units));
    const skipAc = refines ? skipRefining : skipFirst;
    const forgiven = Math.min(FORGIVEN.blocks, FORGIVEN.share * units * blockCount);
    let emptyBlocks = 0;
    for (let unit = 0, sliceEnd = 0; unit < units; unit++) {
        if (restartInterval && unit > 0 && unit % restartInterval === 0) reader.restart();
        for (let i = 0; i < blocks.length; i++) {
            if (first === 0) reader.take(refines ? 1 : reader.symbol(blocks[i][0]) & 15);
            if (last > 0) emptyBlocks = skipAc(reader, blocks[i][1], first || 1, last, emptyBlocks, nonzero, 64 * unit);
            if (reader.hasRunOut() && (units - unit) * blockCount - i > forgiven) throw cutShort();
        }
        // A few bits can declare thousands of blocks empty. Those with nothing to refine have no bits of their own.
        for (; nonzero && emptyBlocks > 0 && !(refines && nonzero[64 * (unit + 1)]); emptyBlocks--) unit++;
        if (unit < sliceEnd) continue;
        sliceEnd = unit + UNITS_PER_SLICE;
        yield;
    }
    return reader.position();
}

/** Slices of work that give the offset at which the last scan's blocks end. Throws if too many are missing. */
export function* skipScans(bytes, frame, scans) {
    const { component } = scans[scans.length - 1].parts[0] ?? {};
    let end;
    // A refining scan can be followed only with the component's earlier scans in hand.
    for (const scan of scans.filter(({ parts }) => parts[0]?.component === component)) {
        end = yield* skipScan(bytes, frame, scan);
    }
    return end;
}
