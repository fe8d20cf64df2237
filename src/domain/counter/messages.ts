import type { Conventions } from '../countries';
import type { Repair, Shop, Stage } from '../model';
import { costText } from '../money';
import { currentNote, isClosed } from '../repair/stages';
import { READY_FOR_PICKUP } from '../repair/wording';
import { fold, joined } from '../text';

const ESTIMATE = 'Estimate';

export type MessageTopic = Stage | typeof READY_FOR_PICKUP | typeof ESTIMATE;

const NEWS: Record<MessageTopic, (item: string, estimate: string) => string> = {
  Received: (item) => `we have received your ${item}. We'll be in touch once we have looked at it.`,
  Inspection: (item) => `we are inspecting your ${item} and will tell you what we find.`,
  Repairing: (item) => `we are repairing your ${item} and will tell you when it's ready.`,
  Delivered: (item) =>
    `thank you for collecting your ${item}. Get in touch if anything isn't right.`,
  [READY_FOR_PICKUP]: (item) => `your ${item} is ready for pickup.`,
  [ESTIMATE]: (item, estimate) =>
    `the estimate for your ${item} is ${estimate}. Shall we go ahead?`,
};

export function messageTopics(repair: Repair): MessageTopic[] {
  const hasOpenEstimate = repair.estimatedCost !== null && !isClosed(repair);
  return hasOpenEstimate
    ? [repair.stage, ESTIMATE, READY_FOR_PICKUP]
    : [repair.stage, READY_FOR_PICKUP];
}

export function likeliestTopic(repair: Repair): MessageTopic {
  // Whole clauses are compared, so "Not ready for pickup" does not match.
  const clauses = fold(currentNote(repair)).split(/\s*[.,;:!?\n]\s*/);
  const isReady = !isClosed(repair) && clauses.includes(fold(READY_FOR_PICKUP));
  return isReady ? READY_FOR_PICKUP : repair.stage;
}

export function messageText(
  repair: Repair,
  topic: MessageTopic,
  shop: Shop,
  conventions: Conventions,
): string {
  const item = `${repair.itemDescription} (ticket ${repair.ticketNo})`;
  const estimate = repair.estimatedCost === null ? '' : costText(repair.estimatedCost, conventions);
  const signature = joined([shop.shopName, shop.shopPhone], ', ');
  return joined([`Hello ${repair.customerName}, ${NEWS[topic](item, estimate)}`, signature], '\n');
}
