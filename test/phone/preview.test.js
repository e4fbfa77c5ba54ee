import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native-svg';

import { graysOf } from '../support/colour';
import { layOut, openProject, SLOW } from './app';

const pictures = () => screen.UNSAFE_getAllByType(Image);
// The card's top left corner is black, so it shows the brightness.
const corners = () => pictures().map(({ props }) => graysOf(Buffer.from(props.href.uri.split(',')[1], 'base64'))[0]);
const brighten = (text) => act(async () => fireEvent.changeText(screen.getAllByLabelText('Brightness')[0], text));

test('the latest Tone picture is on top, and older ones stay under it only until it has loaded', async () => {
    await openProject();
    layOut('Tone');
    await waitFor(pictures, SLOW);
    const [first] = pictures();
    for (const text of ['0.2', '0.4', '0.6', '0.8']) await brighten(text);
    expect(corners()).toEqual([0, 153, 204]);
    expect(pictures()[0]).toBe(first);
    act(() => pictures()[1].props.onLoad());
    expect(corners()).toEqual([153, 204]);
    act(() => pictures()[1].props.onLoad());
    expect(corners()).toEqual([204]);
});
