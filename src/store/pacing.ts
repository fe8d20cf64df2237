import type { Checkpoint } from '@/domain/batches';

export type OnProgress = (done: number) => void;

const LONGEST_STRETCH_MS = 40;

/** Reports progress and lets the screen draw it, no more often than the eye needs. */
export function paced(onProgress: OnProgress): Checkpoint {
  let stretchStart = performance.now();
  return async (done) => {
    if (performance.now() - stretchStart < LONGEST_STRETCH_MS) return;
    onProgress(done);
    await new Promise((resume) => setTimeout(resume, 0));
    stretchStart = performance.now();
  };
}
