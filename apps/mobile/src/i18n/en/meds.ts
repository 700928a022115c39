export const meds = {
  status: { paused: 'Paused', ended: 'Ended' },
  criticalPaused: 'Critical medication paused',
};
