import {
  doseEventIdPrefix,
  doseStatusAt,
  doseText,
  isAnswerableAt,
  adherenceWindow,
  type DoseEvent,
} from '@glomera/shared';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isWaitingAt } from '../../domain/doses/dose-groups';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { useRecordPages } from '../../session/use-local-query';
import { useClock, useNow, useToday } from '../../ui/clock';
import { EmptyState } from '../../ui/empty-state';
import { Loadable } from '../../ui/loadable';
import { Sheet, SheetOption } from '../../ui/overlay/sheet';
import { Row } from '../../ui/row';
import { List } from '../../ui/screen/list';
import { DoseBadge } from './dose-badge';
import { useDoseActions, type DoseActions } from './use-dose-actions';

const CORRECTIONS = [
  { status: 'taken', action: 'take', icon: Check },
  { status: 'skipped', action: 'skip', icon: X },
  { status: 'pending', action: 'undo', icon: Undo2 },
] as const;

interface Props {
  /** Leave it out for every medication's doses, deleted ones included. */
  medicationId?: string;
  header?: ReactNode;
}

/** Doses through today, newest first. One that can still be answered opens for correction. */
export function DoseLog({ medicationId, header }: Props): ReactNode {
  const { t } = useTranslation();
  const { to } = adherenceWindow(1, useToday(), useClock().timeZone);
  const idPrefix = medicationId && doseEventIdPrefix(medicationId);
  const { query, loadMore } = useRecordPages('dose', { to, idPrefix });
  const [actions, lateDoseSheet] = useDoseActions();
  const [chosen, setChosen] = useState<DoseEvent | null>(null);

  return (
    <>
      <Loadable query={query} skeleton={[140, 180, 200]}>
        {(doses) => (
          <List
            joined
            data={doses}
            header={header}
            keyExtractor={(dose) => dose.id}
            onEndReached={loadMore}
            renderItem={(dose) => <LogRow dose={dose} named={!medicationId} onChoose={setChosen} />}
            empty={
              <EmptyState
                icon={ListChecks}
                title={t('doses.history.empty')}
                message={t('doses.history.emptyMessage')}
              />
            }
          />
        )}
      </Loadable>
      {chosen && <Corrections dose={chosen} actions={actions} onClose={() => setChosen(null)} />}
      {lateDoseSheet}
    </>
  );
}

function LogRow(props: {
  dose: DoseEvent;
  named: boolean;
  onChoose: (dose: DoseEvent) => void;
}): ReactNode {
  const { dose, named, onChoose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const when = format.instant(dose.dueAt, useToday());
  const details = [
    doseText(dose.doseAmount, dose.doseUnit, useLocale()),
    named && when,
    dose.status === 'taken' &&
      dose.actedAt &&
      t('doses.takenAt', { time: format.time(dose.actedAt) }),
  ];
  return (
    <Row
      title={named ? dose.name : when}
      detail={details.filter(Boolean).join(' · ')}
      trailing={null}
      accessory={
        <DoseBadge status={isWaitingAt(dose, now) ? 'waiting' : doseStatusAt(dose, now)} />
      }
      onPress={isAnswerableAt(dose, now) ? () => onChoose(dose) : undefined}
    />
  );
}

function Corrections(props: {
  dose: DoseEvent;
  actions: DoseActions;
  onClose: () => void;
}): ReactNode {
  const { dose, actions, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      title={dose.name}
      subtitle={useFormat().instant(dose.dueAt, useToday())}
      onClose={onClose}
    >
      {CORRECTIONS.filter(({ status }) => status !== dose.status).map(
        ({ status, action, icon }) => (
          <SheetOption
            key={status}
            icon={icon}
            title={t(`doses.correct.${status}`)}
            onPress={() => actions[action]([dose])}
          />
        ),
      )}
    </Sheet>
  );
}
