import type { Day } from '@glomera/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../button';
import { ChoiceGrid } from '../choice-grid';
import { useToday } from '../clock';
import { monthStart } from './months';

interface Props {
  min?: Day;
  max?: Day;
  onChoose: (month: Day) => void;
}

const YEARS_BACK = 120;
const YEARS_AHEAD = 3;

/** Reaches any month in two taps: its year, then its name. */
export function MonthChooser(props: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [year, setYear] = useState<number>();
  const first = monthStart(props.min ?? monthStart(today, -12 * YEARS_BACK));
  const last = props.max ?? monthStart(today, 12 * YEARS_AHEAD);

  if (year === undefined) {
    const latest = parseInt(last);
    const years = Array.from({ length: latest - parseInt(first) + 1 }, (_, ago) => latest - ago);
    return (
      <ChoiceGrid
        label={t('common.picker.year')}
        columns={4}
        options={years.map((value) => ({ value, label: String(value) }))}
        value={null}
        onChange={setYear}
      />
    );
  }

  const months = Array.from({ length: 12 }, (_, index) => monthStart(`${year}-01-01`, index));
  return (
    <View>
      <Button
        variant="text"
        icon={ChevronLeft}
        label={String(year)}
        onPress={() => setYear(undefined)}
        className="self-start"
      />
      <ChoiceGrid
        label={String(year)}
        columns={3}
        options={months
          .filter((month) => month >= first && month <= last)
          .map((value) => ({ value, label: format.month(value, 'short') }))}
        value={null}
        onChange={props.onChoose}
      />
    </View>
  );
}
