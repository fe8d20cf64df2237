import { jobCountText } from '../repair/wording';
import { joined } from '../text';
import { warrantyCountText } from '../warranty/wording';
import type { ImportSummary, RecordCounts } from './merge';

/** Empty when both counts are 0. */
export function countsText({ warranties, repairs }: RecordCounts): string {
  return joined(
    [warranties > 0 && warrantyCountText(warranties), repairs > 0 && jobCountText(repairs)],
    ' and ',
  );
}

export function summaryText({ added, known, onConflict, tookSettings }: ImportSummary): string {
  const [addedText, knownText] = [countsText(added), countsText(known)];
  return joined(
    [
      addedText ? `Added ${addedText}.` : 'There was nothing new to add.',
      knownText &&
        (onConflict === 'replace'
          ? `Replaced ${knownText}.`
          : `Kept your version of ${knownText}.`),
      tookSettings && 'Settings came from the file.',
    ],
    '\n',
  );
}
