import { mapInBatches, share, UNWATCHED, type Checkpoint } from '../batches';
import { SCHEMA_VERSION, type CalendarDate, type Timestamp } from '../model';
import type { Backup } from './backup';

export function backupFileName(today: CalendarDate): string {
  return `covermend-${today}.json`;
}

// One record to a line, so that the file can be read and compared in an editor.
const list = (lines: readonly string[]): string =>
  lines.length > 0 ? `[\n${lines.join(',\n')}\n]` : '[]';

export async function writeBackup(
  { settings, warranties, repairs }: Backup,
  exportedAt: Timestamp,
  checkpoint: Checkpoint = UNWATCHED,
): Promise<string> {
  const warrantyLines = await mapInBatches(warranties, share(checkpoint, 0, 0.3), (warranty) =>
    JSON.stringify(warranty),
  );
  const eventLines: string[] = [];
  const jobLines = await mapInBatches(repairs, share(checkpoint, 0.3, 1), ({ history, ...job }) => {
    for (const event of history) eventLines.push(JSON.stringify(event));
    return JSON.stringify(job);
  });
  return `{
"schemaVersion": ${SCHEMA_VERSION},
"exportedAt": ${JSON.stringify(exportedAt)},
"settings": ${JSON.stringify(settings)},
"warranties": ${list(warrantyLines)},
"repairJobs": ${list(jobLines)},
"stageEvents": ${list(eventLines)}
}
`;
}
