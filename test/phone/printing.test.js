// The system's printing, which on Android hangs or fails at random.
import { printToFileAsync } from 'expo-print';

import device from '../../src/device';
import { Cancelled } from '../../src/utilities/errors';
import { nextTask } from '../../src/utilities/pacing';
import { oneProject } from '../support/store';
import { disk } from './mocks/fileSystem';
import { PDF, printed, printingFails, printingHangs } from './mocks/system';

const printsHalf = async () => printed('%PDF-1.4 cut');
const printsAfter = (ms, pdf) => () => new Promise((resolve) => setTimeout(() => resolve(printed(pdf)), ms));

/** The PDF's text or the error's message, the `seconds` until then, and the `attempts` made in a whole minute. */
async function rendered(signal = new AbortController().signal) {
    jest.useFakeTimers({ now: 0 });
    const outcome = device.pdf
        .render([], signal)
        .then(String, (error) => error.message)
        .then((text) => ({ text, seconds: Date.now() / 1000 }));
    await jest.advanceTimersByTimeAsync(60_000);
    return { ...(await outcome), attempts: printToFileAsync.mock.calls.length };
}

afterEach(() => {
    jest.useRealTimers();
    expect(disk.filesIn('cache')).toEqual([]);
});

test('a kit is built though the printing failed once', async () => {
    const { app, id, fileOf } = await oneProject(device);
    printToFileAsync.mockImplementationOnce(printingFails);
    await app.build(id);
    expect(String(await fileOf('pdf'))).toBe(PDF);
});

test.each([
    ['fails', printingFails, 0],
    ['gives half a PDF', printsHalf, 0],
    ['hangs', printingHangs, 8],
])('printing that %s once is tried again', async (_, fault, seconds) => {
    printToFileAsync.mockImplementationOnce(fault);
    expect(await rendered()).toEqual({ text: PDF, seconds, attempts: 2 });
});

test.each([
    ['fails', printingFails, 'An error occurred while writing the PDF data', 0],
    ['gives half a PDF', printsHalf, 'The system made an incomplete PDF.', 0],
    ['hangs', printingHangs, 'The PDF took too long', 32],
])('printing that always %s is given up', async (_, fault, text, seconds) => {
    printToFileAsync.mockImplementation(fault);
    expect(await rendered()).toEqual({ text, seconds, attempts: 4 });
});

test('a build whose PDF is never whole fails, and keeps no file', async () => {
    const { app, id } = await oneProject(device);
    printToFileAsync.mockImplementation(printsHalf);
    await expect(app.build(id)).rejects.toThrow('incomplete PDF');
    expect(disk.outputFiles()).toEqual([]);
});

test('on a slow phone the first whole PDF counts, and the later ones are deleted', async () => {
    printToFileAsync.mockImplementation(printsAfter(20_000, `${PDF} later`));
    printToFileAsync.mockImplementationOnce(printsAfter(20_000));
    expect(await rendered()).toEqual({ text: PDF, seconds: 20, attempts: 3 });
});

test('an attempt that fails late does not end the one after it', async () => {
    printToFileAsync.mockImplementationOnce(printsAfter(9000, '%PDF')).mockImplementationOnce(printsAfter(2000));
    expect(await rendered()).toEqual({ text: PDF, seconds: 10, attempts: 2 });
});

test('a full disk is called that, at the first attempt', async () => {
    disk.reported = 1e6;
    printToFileAsync.mockImplementation(printingFails);
    expect(await rendered()).toEqual({ text: 'Not enough space', seconds: 0, attempts: 1 });
});

test('Cancel during a second attempt answers at once, and starts no third', async () => {
    const controller = new AbortController();
    printToFileAsync.mockImplementationOnce(printingHangs).mockImplementationOnce(() => {
        setTimeout(() => controller.abort(), 1000);
        return printingHangs();
    });
    expect(await rendered(controller.signal)).toMatchObject({ seconds: 9, attempts: 2 });
});

test('a cancelled build keeps no file, and its late PDF is deleted', async () => {
    const { app, id } = await oneProject(device);
    let finish;
    printToFileAsync.mockImplementation(() => {
        app.cancelBuild(id);
        return new Promise((resolve) => (finish = resolve));
    });
    await expect(app.build(id)).rejects.toThrow(Cancelled);
    finish(printed());
    await nextTask();
    expect(disk.outputFiles()).toEqual([]);
});
