import { explain, logHidden, NoSpaceError } from '../../src/utilities/errors';

test("the system's own words never reach the user", () => {
    const shown = explain(new Error('Failed to write blobs to /data/user/0'), 'Build failed');
    expect(shown).toEqual({ title: 'Build failed', detail: expect.not.stringMatching(/blobs|\//) });
    expect(explain(new NoSpaceError(), 'Build failed')).toMatchObject({
        title: 'Not enough space',
        detail: expect.stringContaining('20 MB'),
    });
});

test.each([
    ['development', 1],
    ['production', 0],
])('in %s, a hidden error is logged %i times', (mode, times) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.replaceProperty(process, 'env', { ...process.env, NODE_ENV: mode });
    logHidden(new Error('Tidying failed'));
    expect(warn).toHaveBeenCalledTimes(times);
    jest.restoreAllMocks();
});
