import type { CountryCode } from 'libphonenumber-js';

import { phoneText } from '../phone';
import { fold, foldIdentifier } from '../text';
import { termsOf, type Folded } from './query';
import { spellings, type FieldKind, type FieldLabel, type FieldWalk } from './searchable';

export interface TextRun {
  text: string;
  isMatch: boolean;
}

export interface FieldMatch {
  label: FieldLabel;
  runs: TextRun[];
}

/** How much of a long field is shown ahead of its first match. */
const LEAD_IN = 16;

function markRuns(
  text: string,
  needles: readonly string[],
  foldPart: (part: string) => string,
): TextRun[] {
  // Folding changes lengths, so each letter is folded with its marks and keeps its own span.
  const letters = text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];
  const foldedLetters = letters.map(foldPart);
  const folded = foldedLetters.join('');
  const covered = new Uint8Array(folded.length);
  for (const needle of needles) {
    const start = folded.indexOf(needle);
    if (start >= 0) covered.fill(1, start, start + needle.length);
  }

  const runs: TextRun[] = [];
  let start = 0;
  letters.forEach((letter, index) => {
    const end = start + (foldedLetters[index]?.length ?? 0);
    const isMatch =
      end > start
        ? covered.subarray(start, end).includes(1)
        : covered[start - 1] === 1 && covered[start] === 1;
    const last = runs.at(-1);
    if (last?.isMatch === isMatch) last.text += letter;
    else runs.push({ text: letter, isMatch });
    start = end;
  });
  return runs;
}

const needleFor = (kind: FieldKind, term: Folded): string =>
  kind === 'words' ? term.words : term.identifiers;

function highlight(kind: FieldKind, shown: string, terms: readonly Folded[]): TextRun[] {
  const needles = terms.map((term) => needleFor(kind, term));
  const runs = markRuns(
    shown.replace(/\s+/g, ' '),
    needles,
    kind === 'words' ? fold : foldIdentifier,
  );
  // A match on another spelling, as r42 is of R-0042, is a match on the whole value.
  return runs.some((run) => run.isMatch) ? runs : [{ text: shown, isMatch: true }];
}

/** Says why a record was found: the first field that holds each word of the query. */
export function explainMatch<T>(
  record: T,
  walk: FieldWalk<T>,
  query: string,
  country: CountryCode,
): FieldMatch[] {
  const explain = (terms: Folded[]): FieldMatch[] => {
    const matches: FieldMatch[] = [];
    let unexplained = terms;
    walk(record, (label, kind, value) => {
      if (!value || unexplained.length === 0) return;
      const folded = spellings(kind, value);
      const here = unexplained.filter((term) => folded.includes(needleFor(kind, term)));
      if (here.length === 0) return;
      unexplained = unexplained.filter((term) => !here.includes(term));
      matches.push({
        label,
        runs: highlight(kind, kind === 'phone' ? phoneText(value, country) : value, here),
      });
    });
    return matches;
  };
  // A number typed in groups is one thing, though its short groups occur elsewhere too.
  const asOne = explain([{ words: fold(query).trim(), identifiers: foldIdentifier(query) }]);
  return asOne.length > 0 ? asOne : explain(termsOf(query));
}

/** Drops the start of a long text, so that its first match fits on one line. */
export function fromFirstMatch(runs: readonly TextRun[]): readonly TextRun[] {
  const [first, ...rest] = runs;
  const lead = Array.from(first && !first.isMatch ? first.text : '');
  if (lead.length <= LEAD_IN) return runs;
  return [{ text: `…${lead.slice(-LEAD_IN).join('')}`, isMatch: false }, ...rest];
}
