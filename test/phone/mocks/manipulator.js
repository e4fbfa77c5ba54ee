// expo-image-manipulator. The system's decoding cannot run here, so each test says what comes out of it.
import { disk, File } from './fileSystem';

/** Set `upright` (the decoded size; null if undecodable) and `png` (what gets saved). The rest is a record of use. */
export const system = {
    reset: () => Object.assign(system, { upright: null, png: null, decodes: 0, resizes: [], unreleased: 0 }),
};

function shared(object) {
    system.unreleased++;
    return { ...object, release: () => system.unreleased-- };
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
    manipulate(uri) {
        system.decodes++;
        let size = new File(uri).exists && system.upright;
        const saveAsync = async ({ format = 'jpeg' } = {}) => ({
            uri: disk.plant(`cache/ImageManipulator/out.${format}`, format === 'png' ? system.png : 'JPEG'),
        });
        return shared({
            resize(to) {
                system.resizes.push(to);
                size &&= to;
            },
            async renderAsync() {
                if (!size) throw new Error(`File '${uri}' is not readable`);
                return shared({ width: size.width, height: size.height, saveAsync });
            },
        });
    },
};
