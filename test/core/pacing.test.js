// Time is a counter here, so these tests count turns and measure nothing.
import { workingCopyFrom } from '../../src/photo/workingCopy';
import { createPace } from '../../src/utilities/pacing';
import { card, pngOf } from '../support/pictures';
import { oneProject, prepared } from '../support/store';

/** Counts the turns that the screen gets, on a device so slow that each look at the clock finds a slice used up. */
function watchTurns() {
    let now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 30));
    const turns = { count: 0 };
    const turn = () => {
        turns.count++;
        turns.timer = setTimeout(turn, 0);
    };
    turn();
    return turns;
}

let turns;
afterEach(() => {
    clearTimeout(turns.timer);
    jest.restoreAllMocks();
});

test('an import hands the thread back to the screen as it goes', async () => {
    const png = pngOf(card(1000, 800));
    turns = watchTurns();
    await workingCopyFrom(png, createPace(), () => {});
    expect(turns.count).toBeGreaterThan(20);
});

test('so does each long step of a build', async () => {
    const { app, id } = await oneProject(undefined, prepared(card(1000, 800)));
    await app.edit(id, { params: { samples: 256 } });
    turns = watchTurns();
    const at = {};
    await app.build(id, (step) => (at[step] = turns.count));
    expect(Math.min(at.STL - at.Mesh, at.Coupon - at.STL, turns.count - at.ZIP)).toBeGreaterThan(5);
});
