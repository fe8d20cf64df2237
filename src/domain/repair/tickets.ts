export function ticketFor(sequence: number): string {
  return `R-${String(sequence).padStart(4, '0')}`;
}

export function sequenceOf(ticketNo: string): number {
  return Number(ticketNo.slice(2));
}

/** Reads 42, r42 and R-0042 alike. */
export function readTicket(typed: string): string | null {
  const digits = /^(?:r-?)?(\d{1,14})$/i.exec(typed.trim())?.[1];
  return digits ? ticketFor(Number(digits)) : null;
}

/** The first number above every one of these tickets. */
export function sequenceAfter(jobs: readonly { ticketNo: string }[]): number {
  return jobs.reduce((next, job) => Math.max(next, sequenceOf(job.ticketNo) + 1), 1);
}
