import { localDate } from '../dates';
import {
  STAGES,
  type CalendarDate,
  type Repair,
  type Stage,
  type StageEvent,
  type Timestamp,
} from '../model';

/** Forward, back, or staying put to add a note. No other step exists, so no stage is skipped. */
export type Step = 1 | -1 | 0;

export interface Arrival {
  date: CalendarDate;
  /** Null when only the day is known. */
  at: Timestamp | null;
}

export function stageAfter(stage: Stage, step: Step): Stage | null {
  return STAGES[STAGES.indexOf(stage) + step] ?? null;
}

export function isClosed({ stage }: { stage: Stage }): boolean {
  return stage === 'Delivered';
}

export function isNote(event: StageEvent): boolean {
  return event.fromStage === event.toStage;
}

export function isStepBack({ fromStage, toStage }: StageEvent): boolean {
  return fromStage !== null && STAGES.indexOf(toStage) < STAGES.indexOf(fromStage);
}

/** When the job last reached a stage. Stages ahead of it count as not reached. */
export function arrivalAt(repair: Repair, stage: Stage): Arrival | null {
  if (STAGES.indexOf(stage) > STAGES.indexOf(repair.stage)) return null;
  const event = repair.history.findLast((each) => each.toStage === stage && !isNote(each));
  if (!event) return null;
  const date = localDate(event.at);
  const isBackdated = event.fromStage === null && date !== repair.receivedAt;
  return isBackdated ? { date: repair.receivedAt, at: null } : { date, at: event.at };
}

/** The latest note since the job came to its current stage. */
export function currentNote({ history }: Repair): string {
  return history.findLast((event) => event.note !== '' || !isNote(event))?.note ?? '';
}
