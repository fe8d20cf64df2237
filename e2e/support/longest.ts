const AT = '2026-12-28T10:12:00.000Z';
const stamps = { createdAt: AT, updatedAt: AT };

/** The widest letter, with no space to break at. */
const solid = (length: number) => 'W'.repeat(length);
const prose = (length: number) =>
  `${'Wonderfully wordy description '.repeat(40).slice(0, length - 1)}.`;

/** A backup in which every value is as long as it may be. */
export const LONGEST = {
  schemaVersion: 1,
  settings: {
    shopName: solid(60),
    shopPhone: '8'.repeat(40),
    shopTerms: solid(600),
    country: 'VC',
  },
  warranties: [
    {
      id: 'w',
      productName: prose(80),
      manufacturer: solid(60),
      category: 'Phone',
      modelNumber: solid(40),
      purchaseDate: '2017-01-28',
      periodValue: 120,
      periodUnit: 'months',
      imei1: '490154203237518',
      imei2: '356938035643809',
      serialNumber: solid(40),
      notes: prose(1000),
      ...stamps,
    },
  ],
  repairJobs: [
    {
      id: 'r',
      ticketNo: 'R-999999999',
      customerName: solid(60),
      customerPhone: '+4915112345678',
      itemDescription: solid(80),
      warrantyId: 'w',
      serialOrImei: solid(40),
      fault: solid(500),
      estimatedCost: 999_999_999,
      stage: 'Received',
      receivedAt: '2026-12-28',
      notes: prose(1000),
      ...stamps,
    },
  ],
  stageEvents: [
    { id: 'e1', repairId: 'r', fromStage: null, toStage: 'Received', at: AT },
    {
      id: 'e2',
      repairId: 'r',
      fromStage: 'Received',
      toStage: 'Received',
      note: solid(200),
      at: AT,
    },
  ],
};
