import type { ReactNode } from 'react';
import { LowSupplies } from '../meds/supply';
import { UnappliedOrders } from '../meds/unapplied-orders';
import { RemindersNotice } from '../reminders/reminders-notice';
import { ChangedDosesNotice } from './changed-doses-notice';
import { DoseCard } from './dose-card';
import { LabDayNotice } from './lab-day-notice';
import { ZoneNotice } from './zone-notice';

/** What bears on the next dose stands above it. */
export function HomeDoses(): ReactNode {
  return (
    <>
      <RemindersNotice />
      <ZoneNotice />
      <ChangedDosesNotice />
      <UnappliedOrders />
      <LabDayNotice />
      <DoseCard />
      <LowSupplies />
    </>
  );
}
