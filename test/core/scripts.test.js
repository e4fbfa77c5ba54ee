import { scripts } from '../../package.json';

test("only the phone server goes online, since offline it hides the account that an iPhone's Expo Go asks for", () => {
    const runningExpo = Object.keys(scripts).filter((name) => /\bexpo (start|export)/.test(scripts[name]));
    expect(runningExpo.filter((name) => !scripts[name].includes('EXPO_OFFLINE=1'))).toEqual(['start']);
});
