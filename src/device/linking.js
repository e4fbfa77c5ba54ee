/** A phone's Back already goes to the navigator, and the app opens no links. */
export default undefined;
