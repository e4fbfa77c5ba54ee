/** The share interface, which only notes the `paths` and `types` that it is given. */
export function shareRecorder() {
    const [paths, types] = [[], []];
    async function file(path, { mimeType }) {
        paths.push(path);
        types.push(mimeType);
    }
    return { paths, types, file };
}
