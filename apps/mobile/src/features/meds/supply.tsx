import { doseText, type Medication } from '@glomera/shared';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupplyForecast } from '../../domain/doses/supply';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useAccount } from '../../session/app-context';
import { useLocalQuery, useRecords } from '../../session/use-local-query';
import { readSupplies } from '../../storage/doses/supplies';
import { Badge } from '../../ui/badge';
import { useClock, useToday } from '../../ui/clock';
import { Row, RowGroup } from '../../ui/row';
import { SupplySheet } from './supply-sheet';

interface Props {
  medication: Medication;
}

function useSupplies(): Record<string, SupplyForecast> {
  const { records } = useAccount();
  const [today, clock] = [useToday(), useClock()];
  const read = () => readSupplies(records, today, clock.now());
  return useLocalQuery(['medication', 'dose'], ['supplies', today], read).data ?? {};
}

/** Null unless the supply runs out within a week. */
function useShortage(forecast: SupplyForecast | undefined): string | null {
  const { t } = useTranslation();
  const [format, today] = [useFormat(), useToday()];
  if (!forecast?.isLow || !forecast.runsOutOn) return null;
  if (forecast.left === 0) return t('meds.supply.empty');
  if (forecast.runsOutOn === today) return t('meds.supply.lastDay');
  return t('meds.supply.low', { day: format.dayShort(forecast.runsOutOn) });
}

export function LowSupplyBadge({ medication }: Props): ReactNode {
  const shortage = useShortage(useSupplies()[medication.id]);
  return shortage && <Badge tone="watch" icon={Package} label={shortage} />;
}

/** What is left and how long it lasts. It opens the count. */
export function SupplyRow({ medication, title }: Props & { title: string }): ReactNode {
  const { t } = useTranslation();
  const [format, locale, today] = [useFormat(), useLocale(), useToday()];
  const [isCounting, setCounting] = useState(false);
  const forecast = useSupplies()[medication.id];
  const shortage = useShortage(forecast);

  function describeForecast({ left, runsOutOn }: SupplyForecast): string {
    if (left === 0) return t('meds.supply.empty');
    const perPiece = medication.supply?.perPiece;
    const end = runsOutOn && t('meds.supply.low', { day: format.dayShort(runsOutOn, today) });
    const remaining = perPiece
      ? t('meds.supply.piecesLeft', { pieces: format.number(left / perPiece, 1) })
      : doseText(left, medication.doseUnit, locale);
    return [shortage ?? end, remaining].filter(Boolean).join(' · ');
  }

  return (
    <>
      <Row
        icon={Package}
        tone={shortage ? 'watch' : 'brand'}
        title={title}
        detail={forecast ? describeForecast(forecast) : t('meds.supply.offer')}
        onPress={() => setCounting(true)}
      />
      {isCounting && <SupplySheet medication={medication} onClose={() => setCounting(false)} />}
    </>
  );
}

/** The medications that run out within a week. Nothing if none does. */
export function LowSupplies(): ReactNode {
  const supplies = useSupplies();
  const low = (useRecords('medication').data ?? []).filter(({ id }) => supplies[id]?.isLow);
  if (low.length === 0) return null;
  return (
    <RowGroup>
      {low.map((medication) => (
        <SupplyRow key={medication.id} medication={medication} title={medication.name} />
      ))}
    </RowGroup>
  );
}
