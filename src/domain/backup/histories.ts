import { LARGEST_RECORD_BYTES, type Repair, type RepairJob, type StageEvent } from '../model';
import { arrivalAt, isClosed } from '../repair/stages';
import { byteCount } from '../text';
import { BackupRefused } from './backup';
import { quoted } from './records';

/** This many events fit in a record however long their notes, so fewer need no measuring. */
const EVENTS_THAT_ALWAYS_FIT = 500;

export function withHistory(job: RepairJob, history: StageEvent[]): Repair {
  const refuse = (cause: string): Error =>
    new BackupRefused(`Repair job ${job.ticketNo}: ${cause}`);
  const last = history.at(-1);
  if (!last) throw refuse('stageEvents holds no history for it.');
  if (last.toStage !== job.stage) {
    throw refuse(`its stage is ${job.stage}, but its history ends at ${last.toStage}.`);
  }
  const repair = { ...job, history };
  if (
    history.length > EVENTS_THAT_ALWAYS_FIT &&
    byteCount(JSON.stringify(repair)) > LARGEST_RECORD_BYTES
  ) {
    throw refuse('its history is longer than a phone can store.');
  }
  repair.deliveredAt = isClosed(job)
    ? (job.deliveredAt ?? arrivalAt(repair, job.stage)?.at ?? last.at)
    : null;
  return repair;
}

/** Events keep the file's order. Their times cannot give it, as a clock may have been set back. */
export function historiesByJob(
  jobs: readonly RepairJob[],
  events: readonly StageEvent[],
): Map<string, StageEvent[]> {
  const histories = new Map(jobs.map((job): [string, StageEvent[]] => [job.id, []]));
  events.forEach((event, index) => {
    const history = histories.get(event.repairId);
    if (!history) {
      throw new BackupRefused(
        `Stage event ${index + 1}: repairId is ${quoted(event.repairId)}, but the file has no such job.`,
      );
    }
    history.push(event);
  });
  return histories;
}
