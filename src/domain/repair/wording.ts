import { dateText, daysBetween, shortDateText } from '../dates';
import type { CalendarDate, Repair, Stage, StageEvent } from '../model';
import { counted } from '../text';
import { arrivalAt, isClosed, isNote, isStepBack } from './stages';

export const READY_FOR_PICKUP = 'Ready for pickup';

export const STOCK_NOTES = [
  'Waiting for part',
  'Waiting for customer',
  READY_FOR_PICKUP,
  'Returned unrepaired',
] as const;

export function jobCountText(count: number): string {
  return counted(count, 'repair job');
}

export function receivedText({ receivedAt }: Repair): string {
  return `Received ${dateText(receivedAt)}`;
}

export function moveConsequence(ticketNo: string, from: Stage, to: Stage): string | null {
  if (from === to) return null;
  if (isClosed({ stage: to })) return `This closes ${ticketNo}. You can step back later.`;
  return isClosed({ stage: from }) ? `This opens ${ticketNo} again.` : null;
}

export function timeInStageText(repair: Repair, today: CalendarDate): string {
  const since = arrivalAt(repair, repair.stage)?.date ?? repair.receivedAt;
  if (isClosed(repair)) return `Closed ${shortDateText(since, today)}`;
  const days = daysBetween(since, today);
  return days > 0 ? `${counted(days, 'day')} in stage` : 'Since today';
}

export function eventTitle(event: StageEvent): string {
  if (isNote(event)) return 'Note';
  return isStepBack(event) ? `Stepped back to ${event.toStage}` : event.toStage;
}

/** A one-tap text takes the place of another one, and is added to anything that was typed. */
export function withStockNote(typed: string, stockNote: string): string {
  const note = typed.trim();
  if (note === '' || STOCK_NOTES.some((each) => each === note)) return stockNote;
  if (note.includes(stockNote)) return typed;
  return `${note}${/[.!?,;:]$/.test(note) ? '' : '.'} ${stockNote}`;
}
