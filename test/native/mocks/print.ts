/** Mock of expo-print. A generated "PDF" contains the HTML that it was rendered from. */
import { createCacheFile } from '../cache';

export const printAsync = jest.fn(async (_options: { html: string }) => undefined);

export const printToFileAsync = jest.fn(async ({ html }: { html: string }) => ({
  uri: createCacheFile('Print', html).uri,
  numberOfPages: 1,
}));
