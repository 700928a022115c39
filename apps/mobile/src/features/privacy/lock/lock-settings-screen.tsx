import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUser } from '../../../session/app-context';
import { Footnote, Notice } from '../../../ui/notice';
import { ChoiceSheet } from '../../../ui/overlay/choice-sheet';
import { useToast } from '../../../ui/overlay/toast';
import { Row, RowGroup } from '../../../ui/row';
import { Screen } from '../../../ui/screen/screen';
import { SwitchRow } from '../../../ui/switch-row';
import { LOCK_DELAYS, type LockDelay } from './app-lock';
import { useLockState } from './use-lock-state';

export function LockSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { lock } = useAccount();
  const { role } = useUser();
  const delay = useLockState('delay');
  const toast = useToast();
  const [isChoosing, setChoosing] = useState(false);
  const [lacksPasscode, setLacksPasscode] = useState(false);

  const change = (next: LockDelay): Promise<void> =>
    lock
      .setDelay(next, t('privacy.lock.reason'))
      .then((outcome) => setLacksPasscode(outcome === 'unprotected'), toast.error);
  const delayText = (count: number): string =>
    count === 0 ? t('privacy.lock.atOnce') : t('privacy.lock.after', { count });

  return (
    <Screen title={t('privacy.lock.title')} back>
      <RowGroup>
        <SwitchRow
          icon={LockKeyhole}
          title={t('privacy.lock.switch')}
          detail={t('privacy.lock.how')}
          value={delay !== null}
          onChange={(isOn) => change(isOn ? 0 : null)}
        />
        {delay !== null && (
          <Row
            icon={Timer}
            title={t('privacy.lock.when')}
            value={delayText(delay)}
            onPress={() => setChoosing(true)}
          />
        )}
      </RowGroup>
      {lacksPasscode && (
        <Notice
          tone="neutral"
          title={t('privacy.lock.noPasscode.title')}
          message={t('privacy.lock.noPasscode.message')}
        />
      )}
      <Footnote text={t('privacy.lock.switcher')} />
      {role === 'patient' && <Footnote text={t('privacy.lock.reminders')} />}
      <ChoiceSheet
        visible={isChoosing}
        onClose={() => setChoosing(false)}
        title={t('privacy.lock.when')}
        options={LOCK_DELAYS.map((value) => ({ value, label: delayText(value) }))}
        value={delay}
        onChange={change}
      />
    </Screen>
  );
}
