import {
  adherencePercent,
  awaitsAcknowledgement,
  levelStanding,
  readingText,
  targetOn,
  targetText,
  totalDoses,
} from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useUser } from '../../session/app-context';
import { Tile } from '../../ui/tile';
import { useFlagText } from '../flags/use-flag-text';
import type { PatientProps } from './routed-patient';
import { usePatientInstructions } from './use-patient-instructions';

interface Props extends PatientProps {
  onPress: () => void;
}

export function AdherenceTile({ patient: { week }, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const percent = adherencePercent(week);
  const count = totalDoses(week);
  const doses =
    count > 0
      ? t('overview.tiles.doses', { taken: week.taken, count })
      : t('overview.tiles.noDoses');
  return (
    <Tile
      label={t('overview.tiles.adherence')}
      value={percent === null ? null : format.percent(percent)}
      detail={`${t('common.days', { count: 7 })}\n${doses}`}
      onPress={onPress}
    />
  );
}

export function TacrolimusTile({ patient: { tacrolimus, today }, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const text = useFlagText(today);
  const { latest, targets } = tacrolimus;
  const tile = { label: t('overview.tiles.tacrolimus'), onPress };
  if (!latest?.readings.level)
    return <Tile {...tile} value={null} detail={t('vitals.noneRecent')} />;

  const standing = levelStanding(latest, targets);
  const target = targetOn(targets, latest.takenAt);
  const against = standing === 'before' ? (target ? 'within' : 'noTarget') : standing;
  const remark = t(`overview.tiles.level.${against}`, {
    range: target && targetText(target, format),
  });
  return (
    <Tile
      {...tile}
      value={readingText(latest.readings.level, locale)}
      tone={standing === 'below' || standing === 'above' ? 'watch' : undefined}
      detail={`${t('labs.unit.ngml')} · ${text.day(latest.takenAt)}\n${remark}`}
    />
  );
}

export function CreatinineTile({ patient: { egfrResults, today }, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const text = useFlagText(today);
  const unit = t(`egfr.units.${useUser().creatinineUnit}`);
  const latest = egfrResults.at(-1);
  return (
    <Tile
      label={t('egfr.calculator.creatinine')}
      value={latest ? text.creatinine(latest.creatinineMgdl) : null}
      detail={latest ? `${unit}\n${text.day(latest.sampleDate)}` : t('overview.tiles.noResult')}
      onPress={onPress}
    />
  );
}

export function InstructionsTile({ patient, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const open = usePatientInstructions(patient).filter(awaitsAcknowledgement);
  return (
    <Tile
      label={t('instructions.title')}
      value={String(open.length)}
      detail={t('overview.tiles.unacknowledged')}
      onPress={onPress}
    />
  );
}
