import { isTimeZone, localDay, localTime } from '@glomera/shared';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, usePorts, useUser } from '../../session/app-context';
import { useSetting } from '../../session/use-local-query';
import { Setting } from '../../storage/setting';
import { Button } from '../../ui/button';
import { useNow } from '../../ui/clock';
import { haptics } from '../../ui/haptics';
import { Notice } from '../../ui/notice';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';
import { Row } from '../../ui/row';
import { RemainingDoses } from './remaining-doses';

const declinedMove = new Setting('declined-zone-move', '');

interface ZoneMove {
  /** Tells one move from another. */
  key: string;
  clocks: { here: string; there: string };
  /** Null while the phone's clock reads the same as the schedule's. */
  move: (() => Promise<void>) | null;
}

function useZoneMove(): ZoneMove {
  const { t } = useTranslation();
  const { schedule } = useAccount();
  const [confirm, toast, now] = [useConfirm(), useToast(), useNow()];
  const [stored, reported] = [useUser().timeZone, usePorts().device.timeZone()];
  const zone = reported === stored || isTimeZone(reported) ? reported : stored;
  const clocks = { here: localTime(now, zone), there: localTime(now, stored) };
  const differs = clocks.here !== clocks.there || localDay(now, zone) !== localDay(now, stored);

  async function move(): Promise<void> {
    const agreed = await confirm({
      icon: Globe,
      title: t('doses.zone.confirmTitle'),
      message: t('doses.zone.confirmMessage'),
      details: <RemainingDoses rows={await schedule.preview({ zone })} zone={zone} />,
      confirmLabel: t('doses.zone.move'),
    });
    if (!agreed) return;
    await schedule.moveToZone(zone);
    haptics.save();
  }

  return {
    key: `${stored} ${zone}`,
    clocks,
    move: differs ? () => move().catch(toast.error) : null,
  };
}

/** Asks whether the schedule should follow the phone. Until then the stored zone holds. */
export function ZoneNotice(): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const toast = useToast();
  const { key, clocks, move } = useZoneMove();
  const declined = useSetting(declinedMove).data;

  // A refusal holds for one trip, so the next one to the same place is asked about again.
  useEffect(() => {
    if (declined && declined !== key) declinedMove.set(vault, '').catch(toast.error);
  }, [declined, key, vault, toast]);

  if (!move || declined !== '') return null;
  return (
    <Notice icon={Globe} title={t('doses.zone.title')} message={t('doses.zone.message', clocks)}>
      <Button label={t('doses.zone.move')} onPress={move} />
      <Button
        variant="secondary"
        label={t('doses.zone.keep')}
        onPress={() => declinedMove.set(vault, key).catch(toast.error)}
      />
    </Notice>
  );
}

export function ZoneRow(): ReactNode {
  const { t } = useTranslation();
  const { clocks, move } = useZoneMove();
  return (
    <Row
      icon={Globe}
      title={t('doses.zone.row')}
      detail={move ? t('doses.zone.message', clocks) : t('doses.zone.same')}
      onPress={move ?? undefined}
    />
  );
}
