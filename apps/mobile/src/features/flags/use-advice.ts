import { fingerprintOf, readingsNeededFrom, type Finding, type ReadingKind } from '@glomera/shared';
import { findingsToAdviseOn } from '../../domain/reading-advice';
import { useAccount, useUser } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import { Setting } from '../../storage/setting';
import { useClock, useToday } from '../../ui/clock';
import { useTargets } from '../labs/use-targets';

const MOST_HIDDEN_KEPT = 300;

/** The fingerprints of findings whose advice the patient has put away. */
const hiddenAdvice = new Setting<string[]>('hidden-advice', []);

/** Judges the patient's own readings on the device, by the rules that flag them for the doctor. */
export function useAdvice(kinds: ReadingKind[]): {
  findings: Finding[];
  hide: () => Promise<unknown>;
} {
  const { records, vault } = useAccount();
  const { id, timeZone, transplantDate } = useUser();
  const clock = useClock();
  const today = useToday();
  const context = { today, timeZone, transplantDate, targets: useTargets(id) ?? [] };

  async function read(): Promise<Finding[]> {
    const hidden = await hiddenAdvice.get(vault);
    const found = await Promise.all(
      kinds.map(async (kind) => {
        const window = { from: readingsNeededFrom(kind, today), oldestFirst: true };
        const readings = await records.list(kind, window);
        return findingsToAdviseOn(kind, readings, { ...context, now: clock.now() });
      }),
    );
    return found.flat().filter((finding) => !hidden.includes(fingerprintOf(finding)));
  }

  const topics = [...kinds, hiddenAdvice.name];
  const { data: findings = [] } = useLocalQuery(topics, [context], read, { keepPrevious: true });
  const hide = (): Promise<unknown> =>
    vault.write((transaction) =>
      hiddenAdvice.updateIn(vault, transaction, (hidden) =>
        [...hidden, ...findings.map(fingerprintOf)].slice(-MOST_HIDDEN_KEPT),
      ),
    );
  return { findings, hide };
}
