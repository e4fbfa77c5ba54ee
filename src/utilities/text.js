export const characterCount = (text) => Array.from(text).length;

/** The first characters of a text, never half of one. */
export const clip = (text, length) => Array.from(text).slice(0, length).join('');

export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
