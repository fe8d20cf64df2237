import { likeliestTopic, messageText, messageTopics } from '@/domain/counter/messages';
import { slipHtml } from '@/domain/counter/slip';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { claimText } from '@/domain/warranty/wording';

import { createRepair, createWarranty, NOW, US_CONVENTIONS } from '../support/records';

const SHOP = { shopName: 'Fix Hut', shopPhone: '555 0100', shopTerms: 'Collect within 30 days.' };

describe('messages', () => {
  const PICKUP_TEXT = 'Hello Dana Example, your Desk lamp (ticket R-0001) is ready for pickup.';

  test('a message names the ticket, the item and the shop', () => {
    expect(messageText(createRepair(), 'Ready for pickup', SHOP, US_CONVENTIONS)).toBe(
      `${PICKUP_TEXT}\nFix Hut, 555 0100`,
    );
  });

  test('a message has no signature when the shop details are empty', () => {
    expect(messageText(createRepair(), 'Ready for pickup', DEFAULT_SETTINGS, US_CONVENTIONS)).toBe(
      PICKUP_TEXT,
    );
  });

  test('the Estimate message contains the formatted cost', () => {
    expect(
      messageText(createRepair({ estimatedCost: 85 }), 'Estimate', SHOP, US_CONVENTIONS),
    ).toContain('is $85.00.');
  });

  test.each([
    [null, ['Received', 'Ready for pickup']],
    [85, ['Received', 'Estimate', 'Ready for pickup']],
  ])('a job with estimatedCost %p offers the topics %j', (estimatedCost, expectedTopics) => {
    expect(messageTopics(createRepair({ estimatedCost }))).toEqual(expectedTopics);
  });

  test.each([
    ['', 'Inspection'],
    ['Ready for pickup', 'Ready for pickup'],
    ['New screen. ready for pickup', 'Ready for pickup'],
    ['Not Ready for pickup', 'Inspection'],
    ['Ready for pickup on Friday', 'Inspection'],
  ])('with the latest note %j the default topic is %j', (note, expectedTopic) => {
    const repair = createRepair({}, [{ toStage: 'Inspection', note, at: NOW.toISOString() }]);
    expect(likeliestTopic(repair)).toBe(expectedTopic);
  });
});

describe('slip', () => {
  const repair = createRepair({ notes: 'Secret', estimatedCost: 0 }, [
    { toStage: 'Received', note: 'Secret', at: NOW.toISOString() },
  ]);

  test.each([...Object.values(SHOP), 'R-0001', '(415) 555-0132', '$0.00', '7 Jan 2027'])(
    'contains %j',
    (expectedText) => {
      expect(slipHtml(repair, SHOP, US_CONVENTIONS)).toContain(expectedText);
    },
  );

  test('omits job notes and history notes', () => {
    expect(slipHtml(repair, SHOP, US_CONVENTIONS)).not.toContain('Secret');
  });

  test('omits empty optional fields', () => {
    expect(slipHtml(createRepair(), DEFAULT_SETTINGS, US_CONVENTIONS)).not.toMatch(
      /Terms|null|undefined|false/,
    );
  });
});

test('claim details list the non-empty fields except notes', () => {
  expect(claimText(createWarranty({ serialNumber: '007', notes: 'Secret' })).split('\n')).toEqual([
    'Product: Kettle',
    'Serial number: 007',
    'Purchased: 16 Feb 2026',
    'Warranty period: 1 year',
    'Covered through: 16 Feb 2027',
  ]);
});
