import {
  scaleOf,
  spanOf,
  VITAL_TYPES,
  vitalText,
  vitalTrend,
  type Vital,
  type VitalType,
} from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { Sparkline } from '../../ui/chart/sparkline';
import { useToday } from '../../ui/clock';
import { Tile, TileGrid } from '../../ui/tile';

interface Props {
  /** Newest first. */
  vitals: readonly Vital[];
  onPress?: (type: VitalType) => unknown;
}

/** The latest reading of each kind. */
export function VitalTiles({ vitals, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const today = useToday();
  return (
    <TileGrid>
      {VITAL_TYPES.map((type) => {
        const latest = vitals.find((vital) => vital.type === type);
        const text = latest && vitalText(latest, locale);
        const day = latest && format.dayShort(latest.day, today);
        return (
          <Tile
            key={type}
            label={t(`vitals.type.${type}`)}
            value={text?.value ?? null}
            detail={text ? `${text.unit} · ${day}` : t('vitals.noneRecent')}
            onPress={onPress && (() => onPress(type))}
          >
            <LatestShape vitals={vitals} type={type} />
          </Tile>
        );
      })}
    </TileGrid>
  );
}

const READINGS_IN_SHAPE = 14;
/** Keeps a steady weight looking steady. */
const MARGIN = 0.015;

function LatestShape({ vitals, type }: Pick<Props, 'vitals'> & { type: VitalType }): ReactNode {
  const { unit, points: all } = vitalTrend(vitals, type);
  const points = all.slice(-READINGS_IN_SHAPE);
  if (!unit || points.length < 2) return null;
  const scale = type === 'pressure' ? [] : scaleOf(type, unit);
  const [low, high] = spanOf([...points.map(({ value }) => value), ...scale]);
  return (
    <View className="mt-auto pt-1.5">
      <Sparkline points={points} span={[low * (1 - MARGIN), high * (1 + MARGIN)]} />
    </View>
  );
}
