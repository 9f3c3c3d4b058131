const REQUIRED_OPERATIONS = [
  'PIX received',
  'PIX to a bank',
  'PIX to a driver',
  'PIX refund received',
  'PIX refund to a bank',
  'PIX refund to a driver',
  'bill payment',
  'bill schedule',
  'bill cancellation',
  'fuel authorisation',
  'fuel reservation',
  'fuel code redemption',
  'fuel code cancellation',
  'fuel settlement',
  'fuel cancellation',
  'fuel reversal',
  'card authorisation',
  'card capture',
  'card reversal',
  'card refund',
  'adjustment',
];

const REQUIRED_FAULTS = [
  'COMMIT dropped',
  'COMMIT unacknowledged',
  'COMMIT delayed',
  'COMMIT half-open',
  'all connections cut',
  'reply dropped',
  'request aborted',
  'request delayed',
  'request duplicated',
  'gateway down',
  'gateway stalled',
  'gateway timed out',
  'gateway repeated',
  'webhooks reordered',
];

/** Lists what the run has yet to exercise. Without this, a run that paid nothing would pass. */
export function listCoverageGaps({ journal, options }) {
  return [
    ...REQUIRED_OPERATIONS.filter((name) => !journal.outcomeCounts[name]?.accepted),
    ...REQUIRED_FAULTS.filter((name) => !journal.faultCounts[name]),
    ...(journal.getVoidedKeyCount() === 0 ? ['a voided key'] : []),
    ...(journal.getKillCount() < options.killCount ? [`${options.killCount} kills`] : []),
  ];
}
