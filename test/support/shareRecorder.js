/** The share interface, logging the paths that it is given. */
export function shareRecorder() {
    const paths = [];
    return { paths, file: async (path) => void paths.push(path) };
}
