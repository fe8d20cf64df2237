import type { Stage } from '@/domain/model';
import type { Status } from '@/domain/warranty/status';

/** Text and the background it is readable on. */
export interface Tint {
  text: string;
  fill: string;
}

export interface StatusTint extends Tint {
  bar: string;
  /** Its dot on the header, which is dark in both themes. */
  onHeader: string;
}

export interface Palette {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  inset: string;
  hairline: string;
  outline: string;
  text: string;
  muted: string;
  faint: string;
  accent: string;
  accentFill: string;
  onAccent: string;
  danger: string;
  header: string;
  headerTile: string;
  chosenTile: Tint;
  onHeader: string;
  onHeaderSoft: string;
  badge: string;
  scrim: string;
  ripple: string;
  cardShadow: string;
  status: Record<Status, StatusTint>;
  stage: Record<Stage, Tint>;
}

export const LIGHT: Palette = {
  scheme: 'light',
  page: '#f5f5f5',
  card: '#ffffff',
  inset: '#f0f0f0',
  hairline: '#e8e8e8',
  outline: '#8c8c8c',
  text: '#262626',
  muted: '#595959',
  faint: '#6b6b6b',
  accent: '#0958d9',
  accentFill: '#e6f4ff',
  onAccent: '#ffffff',
  danger: '#cf1322',
  header: '#0958d9',
  headerTile: '#0748b2',
  chosenTile: { text: '#0958d9', fill: '#ffffff' },
  onHeader: '#ffffff',
  onHeaderSoft: '#d6e8ff',
  badge: '#cf1322',
  scrim: 'rgba(0, 0, 0, 0.5)',
  ripple: 'rgba(0, 0, 0, 0.12)',
  cardShadow: '0px 1px 3px rgba(0, 0, 0, 0.08)',
  status: {
    active: { text: '#237804', fill: '#eefbe3', bar: '#389e0d', onHeader: '#95de64' },
    soon: { text: '#874d00', fill: '#fff4cc', bar: '#c77c02', onHeader: '#ffd666' },
    expired: { text: '#cf1322', fill: '#fff1f0', bar: '#f5222d', onHeader: '#ffa39e' },
  },
  stage: {
    Received: { text: '#0958d9', fill: '#e6f4ff' },
    Inspection: { text: '#531dab', fill: '#f9f0ff' },
    Repairing: { text: '#006d75', fill: '#e0faf7' },
    Delivered: { text: '#434343', fill: '#f0f0f0' },
  },
};

export const DARK: Palette = {
  scheme: 'dark',
  page: '#000000',
  card: '#1f1f1f',
  inset: '#303030',
  hairline: '#303030',
  outline: '#737373',
  text: '#ffffff',
  muted: '#b3b3b3',
  faint: '#969696',
  accent: '#65b7f3',
  accentFill: '#112a45',
  onAccent: '#001529',
  danger: '#f89f9a',
  header: '#112a45',
  headerTile: '#243b54',
  chosenTile: { text: '#001529', fill: '#65b7f3' },
  onHeader: '#ffffff',
  onHeaderSoft: '#b7dcfa',
  badge: '#cf1322',
  scrim: 'rgba(0, 0, 0, 0.6)',
  ripple: 'rgba(255, 255, 255, 0.12)',
  cardShadow: '0px 0px 0px rgba(0, 0, 0, 0)',
  status: {
    active: { text: '#8fd460', fill: '#1d3712', bar: '#6abe39', onHeader: '#95de64' },
    soon: { text: '#f3cc62', fill: '#443111', bar: '#e8b339', onHeader: '#ffd666' },
    expired: { text: '#f89f9a', fill: '#431418', bar: '#e84749', onHeader: '#ffa39e' },
  },
  stage: {
    Received: { text: '#65b7f3', fill: '#112a45' },
    Inspection: { text: '#cda8f0', fill: '#301c4d' },
    Repairing: { text: '#84e2d8', fill: '#113536' },
    Delivered: { text: '#d9d9d9', fill: '#303030' },
  },
};
