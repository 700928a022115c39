import { z } from 'zod';
import { localeSchema, type Locale } from './profile';
import { patientParamsSchema } from './records';
import type { Route } from './route';

export const REPORT_PERIODS = [30, 90] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

/** Excel reads CSV by the computer's region: a decimal comma goes with semicolons between cells. */
const decimalMarkSchema = z.enum(['point', 'comma']);
export type DecimalMark = z.infer<typeof decimalMarkSchema>;
export const USUAL_DECIMAL_MARK: Record<Locale, DecimalMark> = { en: 'point', ru: 'comma' };

/** Left out, the caller's own language. */
const locale = localeSchema.optional();

export const reportRoutes = {
  visitReport: {
    method: 'GET',
    path: '/patients/:patientId/report',
    summary: 'Get a PDF for a visit, over the last 30 or 90 days up to and including today',
    params: patientParamsSchema,
    query: z.object({
      locale,
      days: z.coerce.number<number>().pipe(z.literal(REPORT_PERIODS)).default(90),
    }),
    reply: z.file(),
  },
  fullExport: {
    method: 'GET',
    path: '/me/export',
    summary: 'Get all your data as a ZIP archive: CSV, a FHIR R4 bundle and your files',
    access: 'patient',
    query: z.object({ locale, decimalMark: decimalMarkSchema.optional() }),
    reply: z.file(),
  },
} satisfies Record<string, Route>;
