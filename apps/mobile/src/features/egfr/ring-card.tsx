import { FULL_EGFR, STAGE_TONES, type GfrEstimate } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Ring } from '../../ui/chart/ring';
import { cx } from '../../ui/cx';
import { useCramped, useLargeText } from '../../ui/use-cramped';

interface Props {
  result: Pick<GfrEstimate, 'egfr' | 'stage'> | undefined;
  /** The main card of its screen: raised, with a larger ring. */
  main?: boolean;
  children: ReactNode;
}

/** A result's ring, with words about it alongside. */
export function RingCard({ result, main, children }: Props): ReactNode {
  const { t } = useTranslation();
  const narrow = useCramped();
  const stacked = useLargeText();
  const tone = result ? STAGE_TONES[result.stage] : 'neutral';
  const reading = result && t('egfr.reading', { egfr: result.egfr, stage: result.stage });
  return (
    <Card
      raised={main}
      stripe={tone}
      className={cx('items-center gap-3.5', !stacked && 'flex-row')}
    >
      <Ring
        label={reading ?? t('egfr.noReading')}
        value={result?.egfr ?? null}
        max={FULL_EGFR}
        caption={result?.stage}
        tone={tone}
        size={main && !narrow ? 132 : 104}
      />
      <View aria-live="polite" className={stacked ? 'self-stretch' : 'flex-1'}>
        {children}
      </View>
    </Card>
  );
}
