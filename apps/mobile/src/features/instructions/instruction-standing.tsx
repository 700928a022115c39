import {
  isDoseChangeApplied,
  newestDoseOrders,
  patientRoutes,
  type Instruction,
} from '@glomera/shared';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUser } from '../../session/app-context';
import { useRecord } from '../../session/use-local-query';
import { useServerQuery } from '../../session/use-server-query';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { useToday } from '../../ui/clock';
import { haptics } from '../../ui/haptics';
import { useToast } from '../../ui/overlay/toast';
import { Text } from '../../ui/text';
import { useThreads } from '../chat/use-threads';
import { ApplyOrderButton } from '../meds/unapplied-orders';
import { useInstructions } from './use-instructions';

interface Props {
  instruction: Instruction;
}

const LOOKS = {
  open: { tone: 'neutral' },
  acknowledged: { tone: 'brand', icon: Check },
  notApplied: { tone: 'watch' },
  applied: { tone: 'steady', icon: Check },
  replaced: { tone: 'neutral' },
  withdrawn: { tone: 'neutral' },
} as const;

function Status({ of }: { of: keyof typeof LOOKS }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...LOOKS[of]} label={t(`instructions.status.${of}`)} />;
}

/** How far an instruction has got, and the patient's next step. */
export function InstructionStanding({ instruction }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, threadId, doctorName, doseChange, status, withdrawnAt } = instruction;
  const isPatient = useUser().role === 'patient';
  const isLinked = useThreads().data?.some((thread) => thread.id === threadId);
  const others = useInstructions(isPatient ? undefined : threadId).data ?? [];
  if (withdrawnAt) return <Status of="withdrawn" />;

  const isReplaced = newestDoseOrders(others.map((other) => other.instruction)).some(
    (newest) => newest.id !== id && newest.doseChange.medicationId === doseChange?.medicationId,
  );

  function step(): ReactNode {
    if (status === 'open')
      return isPatient && isLinked ? (
        <Acknowledge instruction={instruction} />
      ) : (
        <Status of="open" />
      );
    if (!doseChange || isReplaced) return <Status of="acknowledged" />;
    return isPatient ? (
      <AppliedByMe instruction={instruction} />
    ) : (
      <AppliedByPatient instruction={instruction} />
    );
  }

  return (
    <>
      {isReplaced && <Status of="replaced" />}
      {step()}
      {isLinked === false && (
        <Text variant="detail">{t('instructions.formerDoctor', { name: doctorName })}</Text>
      )}
    </>
  );
}

function Acknowledge({ instruction }: Props): ReactNode {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const toast = useToast();
  return (
    <>
      <Button
        label={t('instructions.acknowledge')}
        onPress={() => chat.acknowledge(instruction).then(haptics.save, toast.error)}
      />
      {instruction.type === 'dose_change' && (
        <Text variant="detail">{t('instructions.notAutomatic')}</Text>
      )}
    </>
  );
}

function AppliedByMe({ instruction }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const medication = useRecord('medication', instruction.doseChange?.medicationId ?? '').data;
  if (medication === undefined) return <Status of="acknowledged" />;
  if (isDoseChangeApplied(instruction, medication, today)) return <Status of="applied" />;
  return (
    <>
      <Status of="notApplied" />
      {medication ? (
        <ApplyOrderButton order={instruction} />
      ) : (
        <Text variant="detail">{t('meds.gone')}</Text>
      )}
    </>
  );
}

function AppliedByPatient({ instruction }: Props): ReactNode {
  const { patientId, doseChange } = instruction;
  const { data } = useServerQuery(patientRoutes.overview, { params: { patientId } });
  if (!data) return <Status of="acknowledged" />;
  const entry = data.medications.find(
    ({ medication }) => medication.id === doseChange?.medicationId,
  );
  return (
    <Status
      of={
        isDoseChangeApplied(instruction, entry?.medication, data.today) ? 'applied' : 'notApplied'
      }
    />
  );
}
