import type { Day } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

export interface TrendProps {
  /** The days that the time axis covers, beyond those of the readings. */
  from?: Day;
  to?: Day;
  raised?: boolean;
}

interface Props {
  title: string;
  raised?: boolean;
  isEmpty: boolean;
  children: ReactNode;
}

/** The frame of a `Chart`, which itself draws nothing without points. */
export function TrendCard({ title, raised, isEmpty, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card raised={raised} className="gap-1.5">
      <Text variant="label" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
      {isEmpty && (
        <Text color="muted" className="py-8 text-center">
          {t('labs.nothingInPeriod')}
        </Text>
      )}
    </Card>
  );
}
