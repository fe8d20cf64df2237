import { LIGHT } from './palettes';

/** Covermend's mark on a 100 × 100 grid. The drawer and every icon file are drawn from it. */
export const MARK = {
  ground: LIGHT.accent,
  figure: LIGHT.onAccent,
  cornerRadius: 24,
  shield:
    'M48.4 17.5a3.6 3.6 0 0 1 3.2 0C59 21.3 66.5 23.6 74.8 24.7a3 3 0 0 1 2.7 3V46c0 17.5-10.2 30.4-26.1 37.6a3.4 3.4 0 0 1-2.8 0C32.7 76.4 22.5 63.5 22.5 46V27.7a3 3 0 0 1 2.7-3c8.3-1.1 15.8-3.4 23.2-7.2z',
  spanner:
    'M45.8 28.3V37l4.2 2.8 4.2-2.8v-8.7a11.2 11.2 0 0 1 0 20.8V66a4.2 4.2 0 0 1-8.4 0V49.1a11.2 11.2 0 0 1 0-20.8z',
  spannerTurn: 'rotate(45 50 48.5)',
} as const;
