import type { GfrEstimate } from '@glomera/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { StageBadge } from './stage-badge';

/** An eGFR and its stage, aligned to form columns in a list. */
export function EgfrFigure({ egfr, stage }: Pick<GfrEstimate, 'egfr' | 'stage'>): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="value">{egfr}</Text>
      <View className="min-w-12 items-center">
        <StageBadge stage={stage} />
      </View>
    </View>
  );
}
