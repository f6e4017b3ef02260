import { getSyncStatus } from './sync-status';

const REPORT = {
  waitingCount: 0,
  hasMissingMedia: false,
  damagedCount: 0,
  newerCount: 0,
  isUploading: false,
};
const STATE = {
  isRunning: false,
  progress: null,
  errorCode: null,
  report: REPORT,
  stopReason: null,
};

it.each([
  { changes: {}, expected: 'upToDate' },
  { changes: { isUploading: true }, expected: 'queued' },
  { changes: { waitingCount: 1 }, expected: 'waiting' },
  { changes: { waitingCount: 1, damagedCount: 1 }, expected: 'incomplete' },
  { changes: { newerCount: 1 }, expected: 'incomplete' },
])('returns $expected for a report with $changes', ({ changes, expected }) => {
  expect(getSyncStatus({ ...STATE, report: { ...REPORT, ...changes } })).toBe(expected);
});

it('ignores the previous report after a failed sync', () => {
  expect(getSyncStatus({ ...STATE, errorCode: 'cloudFull' })).toBe('failed');
});
