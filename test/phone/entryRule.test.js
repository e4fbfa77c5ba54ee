// Whenever no entry is open, every valid field shows exactly its saved value, whatever came before.
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import device from '../../src/device';
import * as projectStore from '../../src/projects/projectStore';
import { nextTask } from '../../src/utilities/pacing';
import { openProject, savedRecord, setAppState } from './app';
import { fingerOn, layOutSlider } from './finger';

// Each way to choose has values of its own, so a saved value tells where it came from.
const FIELDS = {
    widthMm: {
        label: 'Width in mm',
        slider: 'Width',
        min: 50,
        perPoint: 1,
        start: 100,
        texts: { '60,5': 60.5, '120.50': 120.5 },
        elsewhere: 77.7,
    },
    maxThkMm: {
        label: 'Maximum thickness in mm',
        slider: 'Maximum thickness',
        min: 2,
        perPoint: 0.05,
        start: 3,
        texts: { ' 2.22': 2.22, '4,01 mm': 4.01 },
        elsewhere: 3.33,
    },
};
const REFUSED = ['', '600', '1x'];

const input = (name) => screen.getByLabelText(FIELDS[name].label);
const settle = () => act(nextTask);

const anyField = fc.constantFrom(...Object.keys(FIELDS));
const anyStep = fc.oneof(
    fc.tuple(fc.constant('type'), anyField, fc.nat(4)),
    fc.tuple(fc.constant('drag'), anyField, fc.constantFrom(-14, -11, 12, 17)),
    fc.tuple(fc.constantFrom('lift', 'cancel', 'blur', 'changeElsewhere'), anyField),
    fc.tuple(fc.constantFrom('goInactive', 'tapButton')),
);

/** What a user can do. `chosen` gathers the values that were meant, and so may be saved. */
function userOf(store, id, chosen) {
    const fingers = {};
    function release(name, how) {
        fingers[name]?.[how]();
        delete fingers[name];
    }
    return {
        type(name, which) {
            const text = [...Object.keys(FIELDS[name].texts), ...REFUSED][which];
            if (!REFUSED.includes(text)) chosen[name].add(FIELDS[name].texts[text]);
            fireEvent.changeText(input(name), text);
        },
        drag(name, points) {
            const { slider, min, perPoint } = FIELDS[name];
            const value = parseFloat(screen.getByRole('adjustable', { name: slider }).props.accessibilityValue.text);
            (fingers[name] ??= fingerOn(name, (value - min) / perPoint)).moveBy(points);
        },
        lift(name) {
            if (fingers[name] && !input(name).props['aria-invalid']) chosen[name].add(Number(input(name).props.value));
            release(name, 'lift');
        },
        cancel: (name) => release(name, 'cancel'),
        blur: (name) => fireEvent(input(name), 'blur'),
        changeElsewhere(name) {
            chosen[name].add(FIELDS[name].elsewhere);
            return act(() => store.edit(id, { params: { [name]: FIELDS[name].elsewhere } }));
        },
        goInactive: () => setAppState('inactive'),
        tapButton: () => fireEvent.press(screen.getByRole('switch', { name: 'Border' })),
    };
}

test('at rest the screen and the record agree, and no refused or cancelled value was ever saved', async () => {
    const creating = jest.spyOn(projectStore, 'createProjectStore');
    const { id } = await openProject();
    const store = creating.mock.results.at(-1).value;
    await layOutSlider('Width', 130);
    await layOutSlider('Maximum thickness', 60);
    const writes = jest.spyOn(device.storage, 'set');
    const names = Object.keys(FIELDS);

    const property = fc.asyncProperty(fc.array(anyStep, { minLength: 3, maxLength: 10 }), async (steps) => {
        for (const name of names) {
            fireEvent.changeText(input(name), String(FIELDS[name].start));
            fireEvent(input(name), 'blur');
        }
        await settle();
        writes.mockClear();
        const chosen = Object.fromEntries(names.map((name) => [name, new Set([FIELDS[name].start])]));
        const user = userOf(store, id, chosen);

        for (const [action, ...details] of steps) {
            await user[action](...details);
            await settle();
        }
        for (const name of names) user.cancel(name);
        user.blur('widthMm');
        await settle();

        const { params } = await savedRecord(id);
        for (const name of names) {
            const { value: text, 'aria-invalid': isInvalid } = input(name).props;
            expect(isInvalid ? REFUSED : [String(params[name])]).toContain(text);
            for (const [, record] of writes.mock.calls) expect(chosen[name]).toContain(JSON.parse(record).params[name]);
        }
    });
    await fc.assert(property, { seed: 15, numRuns: 80 });
});
