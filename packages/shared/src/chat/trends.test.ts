import { expect, it } from 'vitest';
import { sumDoseCounts } from '../doses/adherence';
import { snapshotTrends, trendsSchema } from './trends';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const dose = (day: string, time: string, status: 'pending' | 'taken' | 'skipped') => ({
  day,
  dueAt: `${day}T${time}:00.000Z`,
  status,
});

it('covers the 90 days up to and including today', () => {
  const days = ['2026-10-09', '2026-10-10', '2027-01-07', '2027-01-08'];
  const trends = snapshotTrends(
    {
      egfr: days.map((sampleDate, index) => ({ sampleDate, egfr: 50 + index })),
      wellbeing: days.map((day) => ({ day, level: 'good' })),
      doses: [
        ...days.map((day) => dose(day, '07:00', 'taken')),
        dose('2027-01-01', '08:00', 'skipped'),
        dose('2027-01-07', '08:00', 'pending'),
        dose('2027-01-07', '20:00', 'pending'),
      ],
    },
    '2027-01-07',
    NOW,
  );

  expect(trendsSchema.parse(trends)).toMatchObject({ from: '2026-10-10', to: '2027-01-07' });
  expect(trends.egfr.map(({ egfr }) => egfr)).toEqual([51, 52]);
  expect(trends.wellbeing.map(({ day }) => day)).toEqual(['2026-10-10', '2027-01-07']);
  expect(trends.doses).toEqual([
    { day: '2026-10-15', taken: 1, missed: 0, skipped: 0 },
    { day: '2027-01-07', taken: 1, missed: 1, skipped: 1 },
  ]);
  expect(sumDoseCounts(trends.doses)).toEqual({ taken: 2, missed: 1, skipped: 1 });
});
