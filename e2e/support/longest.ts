const TIMESTAMP = '2026-12-28T10:12:00.000Z';
const timestamps = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };

/** Repeats the widest letter, so that the text has no line break opportunity. */
const createWideText = (length: number) => 'W'.repeat(length);
const createProse = (length: number) =>
  `${'Wonderfully wordy description '.repeat(40).slice(0, length - 1)}.`;

/** A backup in which every value has its maximum length. */
export const LONGEST_BACKUP = {
  schemaVersion: 1,
  settings: {
    shopName: createWideText(60),
    shopPhone: '8'.repeat(40),
    shopTerms: createWideText(600),
    country: 'VC',
  },
  warranties: [
    {
      id: 'w',
      productName: createProse(80),
      manufacturer: createWideText(60),
      category: 'Phone',
      modelNumber: createWideText(40),
      purchaseDate: '2017-01-28',
      periodValue: 120,
      periodUnit: 'months',
      imei1: '490154203237518',
      imei2: '356938035643809',
      serialNumber: createWideText(40),
      notes: createProse(1000),
      ...timestamps,
    },
  ],
  repairJobs: [
    {
      id: 'r',
      ticketNo: 'R-999999999',
      customerName: createWideText(60),
      customerPhone: '+4915112345678',
      itemDescription: createWideText(80),
      warrantyId: 'w',
      serialOrImei: createWideText(40),
      fault: createWideText(500),
      estimatedCost: 999_999_999,
      stage: 'Received',
      receivedAt: '2026-12-28',
      notes: createProse(1000),
      ...timestamps,
    },
  ],
  stageEvents: [
    { id: 'e1', repairId: 'r', fromStage: null, toStage: 'Received', at: TIMESTAMP },
    {
      id: 'e2',
      repairId: 'r',
      fromStage: 'Received',
      toStage: 'Received',
      note: createWideText(200),
      at: TIMESTAMP,
    },
  ],
};
