import { VITAL_TYPES, vitalText, type Vital, type VitalType } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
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
        return (
          <Tile
            key={type}
            label={t(`vitals.type.${type}`)}
            value={text?.value ?? null}
            detail={
              text ? `${text.unit} · ${format.dayShort(latest.day, today)}` : t('vitals.noneRecent')
            }
            onPress={onPress && (() => onPress(type))}
          />
        );
      })}
    </TileGrid>
  );
}
