import { adherencePercent, readingText, targetOn, targetText, totalDoses } from '@glomera/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { levelStanding } from '../../domain/level-standing';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useUser } from '../../session/app-context';
import { Tile } from '../../ui/tile';
import { useFlagText } from '../flags/use-flag-text';
import type { PatientProps } from './routed-patient';

interface Props extends PatientProps {
  onPress: () => void;
}

export function AdherenceTile({ patient: { week }, onPress }: Props): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'overview.tiles' });
  const format = useFormat();
  const percent = adherencePercent(week);
  const count = totalDoses(week);
  return (
    <Tile
      label={t('adherence')}
      value={percent === null ? null : format.percent(percent)}
      detail={count > 0 ? t('doses', { taken: week.taken, count }) : t('noDoses')}
      onPress={onPress}
    />
  );
}

export function TacrolimusTile({ patient: { tacrolimus, today }, onPress }: Props): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'overview.tiles' });
  const format = useFormat();
  const locale = useLocale();
  const { latest, targets } = tacrolimus;
  if (!latest?.readings.level)
    return <Tile label={t('tacrolimus')} value={null} detail={t('noResult')} onPress={onPress} />;

  const standing = levelStanding(latest, targets);
  const target = targetOn(targets, latest.takenAt);
  const range = target && targetText(target, format);
  const against = standing === 'before' ? (target ? 'within' : 'noTarget') : standing;
  return (
    <Tile
      label={t('tacrolimus')}
      value={readingText(latest.readings.level, locale)}
      tone={standing === 'below' || standing === 'above' ? 'watch' : undefined}
      detail={`${t(`level.${against}`, { range })} · ${format.dayShort(latest.takenAt, today)}`}
      onPress={onPress}
    />
  );
}

export function CreatinineTile({ patient: { egfrResults, today }, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFlagText(today);
  const latest = egfrResults.at(-1);
  return (
    <Tile
      label={t('egfr.calculator.creatinine')}
      value={latest ? text.creatinine(latest.creatinineMgdl) : null}
      detail={[
        t(`egfr.units.${useUser().creatinineUnit}`),
        latest && format.dayShort(latest.sampleDate, today),
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={onPress}
    />
  );
}

export function WellbeingTile({ patient: { wellbeing, today }, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Tile
      label={t('wellbeing.title')}
      value={wellbeing && t(`wellbeing.level.${wellbeing.level}`)}
      tone={wellbeing?.level === 'critical' ? 'urgent' : undefined}
      detail={wellbeing ? format.dayRelative(wellbeing.day, today) : t('patients.noMark')}
      onPress={onPress}
    />
  );
}
