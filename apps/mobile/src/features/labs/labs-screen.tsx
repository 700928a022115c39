import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen/screen';
import { Segmented } from '../../ui/segmented';
import { LabDaySheet, PlannedTests } from '../doses/lab-day-sheet';
import { ReadingAdvice } from '../flags/reading-advice';
import { AddVitalSheet } from '../vitals/add-vital-sheet';
import { VitalsOverview } from '../vitals/vitals-overview';
import { AddSheet } from './add-sheet';
import { CreatinineRow } from './creatinine-row';
import { LabList } from './lab-list';

type Part = 'results' | 'vitals';

export function LabsScreen(): ReactNode {
  const { t } = useTranslation();
  const [part, setPart] = useState<Part>('results');
  const [sheet, setSheet] = useState<Part | 'plan'>();
  const add = (): void => setSheet(part);
  const close = (): void => setSheet(undefined);
  const Body = part === 'results' ? LabList : VitalsOverview;
  const parts = [
    { value: 'results', label: t('labs.results') },
    { value: 'vitals', label: t('vitals.title') },
  ] as const;

  function addVital(): void {
    setPart('vitals');
    setSheet('vitals');
  }

  return (
    <Screen
      title={t('account.tabs.labs')}
      actions={[{ icon: Plus, label: t('common.add'), onPress: add }]}
      scroll={false}
    >
      <Body
        top={
          <>
            <Segmented label={t('labs.part')} options={parts} value={part} onChange={setPart} />
            <ReadingAdvice kinds={[part === 'results' ? 'lab' : 'vital']} />
            {part === 'results' && <PlannedTests />}
            {part === 'results' && <CreatinineRow />}
          </>
        }
        onAdd={add}
      />
      {sheet === 'results' && (
        <AddSheet onAddVital={addVital} onPlanTest={() => setSheet('plan')} onClose={close} />
      )}
      {sheet === 'plan' && <LabDaySheet onClose={close} />}
      {sheet === 'vitals' && <AddVitalSheet onClose={close} />}
    </Screen>
  );
}
