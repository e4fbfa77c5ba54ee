/** A URI in one spelling, for comparing. iOS gives the same path with or without /private in front. */
export const comparableUri = (uri) => uri.replace('file:///private/', 'file:///');
