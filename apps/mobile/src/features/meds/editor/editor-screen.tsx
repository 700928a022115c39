import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount, usePorts } from '../../../session/app-context';
import { useLocalQuery } from '../../../session/use-local-query';
import { MissingMedication } from '../missing-medication';
import { newestOrderFor } from '../use-dose-orders';
import type { EditorParams } from '../use-open-editor';
import { MedicationEditor } from './medication-editor';

export function MedicationEditorScreen(): ReactNode {
  const params = useLocalSearchParams<EditorParams>();
  const { records, vault } = useAccount();
  const { cryptography } = usePorts();
  const [visit] = useState(() => cryptography.randomId());
  const id = params.id ?? visit;

  // Read once for each visit: the form starts from what is stored, and a sync never resets it.
  const query = useLocalQuery([], ['medication-editor', visit], open, { enabled: !!params.id });

  async function open() {
    const [medication, newest] = [
      await records.get('medication', id),
      await newestOrderFor(vault, id),
    ];
    const isOffered = newest?.id === params.order && newest?.status === 'acknowledged';
    return medication && { medication, order: isOffered ? newest : undefined };
  }

  if (params.id && !query.data) return <MissingMedication query={query} />;
  return <MedicationEditor id={id} {...query.data} />;
}
