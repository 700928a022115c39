import type { Instruction, PatientSummary } from '@glomera/shared';
import { useEffect } from 'react';
import { useAccount } from '../../session/app-context';
import { useInstructions } from '../instructions/use-instructions';

/** All of them, also those further back than this device holds the thread. */
export function usePatientInstructions({ patientId, linkId }: PatientSummary): Instruction[] {
  const { chat } = useAccount();
  useEffect(() => void chat.fetcher.instructions(patientId), [chat, patientId]);
  return useInstructions(linkId).data?.map(({ instruction }) => instruction) ?? [];
}
