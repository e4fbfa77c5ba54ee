import { useState } from 'react';
import { Image } from 'react-native-svg';

/**
 * An SVG image whose `uri` changes often. Given a new one, Android's draws nothing until it has loaded, and iOS's
 * keeps every picture until it unmounts. So each gets an element of its own, on top. Two may stay under it until it
 * has loaded: the last that did load, and the one before it, since Android reports no load for a cached picture.
 */
export default function SteadyImage({ uri, ...props }) {
    const [layers, setLayers] = useState([uri]);
    if (layers[layers.length - 1] !== uri) {
        const under = layers.filter((each, i) => each !== uri && (i === 0 || i === layers.length - 1));
        setLayers([...under, uri]);
    }
    const dropThoseUnder = (loaded) => setLayers((present) => present.slice(Math.max(0, present.indexOf(loaded))));

    return layers.map((each) => (
        <Image key={each} href={{ uri: each }} onLoad={() => dropThoseUnder(each)} {...props} />
    ));
}
