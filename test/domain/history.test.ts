import { arrivalAt, currentNote } from '@/domain/repair/stages';
import { eventTitle, timeInStageText, withStockNote } from '@/domain/repair/wording';

import { createRepair, TODAY } from '../support/records';

function getTimestamp(dayOfJanuary: number) {
  return `2027-01-0${dayOfJanuary}T10:00:00.000Z`;
}

const repair = createRepair({ receivedAt: '2027-01-01', createdAt: getTimestamp(1) }, [
  { toStage: 'Inspection', at: getTimestamp(2), note: 'First look' },
  { toStage: 'Repairing', at: getTimestamp(3) },
  { toStage: 'Inspection', at: getTimestamp(4) },
  { toStage: 'Inspection', at: getTimestamp(6), note: 'Waiting for part' },
]);
const backdatedRepair = createRepair({ receivedAt: '2027-01-02' });

test.each([
  ['Received', getTimestamp(1)],
  ['Inspection', getTimestamp(4)],
] as const)('arrivalAt %s is the latest transition into that stage', (stage, expectedTimestamp) => {
  expect(arrivalAt(repair, stage)?.at).toBe(expectedTimestamp);
});

test('arrivalAt is null for a stage after the current one', () => {
  expect(arrivalAt(repair, 'Repairing')).toBeNull();
});

test('arrivalAt Received of a backdated job is its received date without a time', () => {
  expect(arrivalAt(backdatedRepair, 'Received')).toEqual({ date: '2027-01-02', at: null });
});

test('time in stage ignores note events', () => {
  expect(timeInStageText(repair, TODAY)).toBe('3 days in stage');
});

test('time in stage of a backdated job counts from its received date', () => {
  expect(timeInStageText(backdatedRepair, TODAY)).toBe('5 days in stage');
});

test('event titles distinguish advances, steps back and notes', () => {
  expect(repair.history.map(eventTitle)).toEqual([
    'Received',
    'Inspection',
    'Repairing',
    'Stepped back to Inspection',
    'Note',
  ]);
});

test.each([
  [2, 'First look'],
  [4, ''],
  [5, 'Waiting for part'],
])('after %i events the latest note of the current stage is %j', (eventCount, expectedNote) => {
  expect(currentNote({ ...repair, history: repair.history.slice(0, eventCount) })).toBe(
    expectedNote,
  );
});

test('a preset note is appended to typed text', () => {
  expect(withStockNote('New screen', 'Ready for pickup')).toBe('New screen. Ready for pickup');
});

test('a preset note replaces another preset note', () => {
  expect(withStockNote('Waiting for part', 'Ready for pickup')).toBe('Ready for pickup');
});
