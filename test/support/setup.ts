import { configureGlobal } from 'fast-check';

declare global {
  /** Sets the process time zone until the current test ends. Defined in timeZoneEnvironment.js. */
  function setTimeZone(timeZone: string): void;
}

configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20240229) });
