import type { LocationIndex } from './locationIndex';

/**
 * Texts one deletion, transposition, insertion or substitution away from `word`. It includes every
 * one that starts a term of `index`, and tries only letters that the index holds at that position.
 */
export function listCorrections(index: LocationIndex, word: string): string[] {
  const corrections: string[] = [];
  for (let position = 0; position <= word.length; position++) {
    const head = word.slice(0, position);
    const tail = word.slice(position);
    corrections.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    const nextLetters = index.findNextLetters(head);
    for (const letter of nextLetters) {
      corrections.push(head + letter + tail, head + letter + tail.slice(1));
    }
    // No term starts with the text up to here, so the typo cannot be further on.
    if (!nextLetters.includes(tail.charAt(0))) break;
  }
  return corrections;
}
