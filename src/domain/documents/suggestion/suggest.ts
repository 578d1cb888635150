import { categoryOf, classify } from './classify';
import type { OwnCompany, Suggestion, Transcript } from './types';

export function suggest(transcripts: Transcript[], _company: OwnCompany): Suggestion {
  const { type, sure } = classify(transcripts.map(({ text }) => text));
  return { category: categoryOf(type), type, sure, purchase: null };
}
