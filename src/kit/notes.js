import { modelFacts } from './facts';
import { GUIDANCE } from './guidance';

export function notesText({ name, notes, params }, stats) {
    const sections = [
        { heading: 'Model', paragraphs: modelFacts(params, stats).map(([label, value]) => `${label}: ${value}`) },
        ...(notes.trim() ? [{ heading: 'Your notes', paragraphs: [notes] }] : []),
        ...GUIDANCE,
    ];
    const blocks = sections.map(({ heading, paragraphs }) =>
        [heading, '-'.repeat(heading.length), ...paragraphs].join('\n'),
    );
    return `${[`Print notes: ${name}`, ...blocks].join('\n\n')}\n`;
}
