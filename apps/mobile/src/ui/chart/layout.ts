export type { ChartBand, ChartData, ChartMarker, ChartPoint } from '@glomera/shared';
