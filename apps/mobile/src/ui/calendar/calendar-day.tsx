import type { Day } from '@glomera/shared';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { useFormat } from '../../i18n/use-format';
import { useToday } from '../clock';
import { cx } from '../cx';
import { Icon, type Glyph } from '../icon';
import { Press } from '../press';
import { Text } from '../text';
import { useColors } from '../theme/theme';
import { tones, type Tone } from '../theme/tones';

interface DayMark {
  tone: Tone;
  icon: Glyph;
  /** Spoken after the date. */
  label: string;
}

export interface Days {
  marks?: Record<Day, DayMark>;
  selected?: Day;
  min?: Day;
  max?: Day;
  /** Leave it out for a calendar that is only read. */
  onDayPress?: (day: Day) => void;
}

export const DaysContext = createContext<Days>({});

const SELECTED = { text: 'onBrand', fill: 'brand' } as const;

export function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const { marks, selected, min, max, onDayPress } = use(DaysContext);
  const format = useFormat();
  const colors = useColors();
  const today = useToday();
  if (!date) return null;

  const day = date.dateString;
  const mark = marks?.[day];
  const outside = day < (min ?? day) || day > (max ?? day);
  const paint = day === selected ? SELECTED : mark && tones[mark.tone];
  const cell = {
    'aria-label': [format.dayLong(day), mark?.label].filter(Boolean).join(', '),
    className: cx('self-stretch p-0.5', marks ? 'min-h-14' : 'min-h-12'),
    children: (
      <View
        className={cx(
          'grow items-center rounded-control border-2',
          marks ? 'py-0.5' : 'justify-center',
          day === today ? 'border-brand' : 'border-transparent',
          outside && onDayPress && 'opacity-50',
        )}
        style={paint && { backgroundColor: colors[paint.fill] }}
      >
        <Text
          variant={paint ? 'detailStrong' : 'detail'}
          color={paint?.text ?? (outside ? 'muted' : 'ink')}
          maxFontSizeMultiplier={1.5}
        >
          {date.day}
        </Text>
        {mark && <Icon icon={mark.icon} color={paint?.text} />}
      </View>
    ),
  };
  return onDayPress ? (
    <Press {...cell} disabled={outside} onPress={() => onDayPress(day)} />
  ) : (
    <View {...cell} accessible role="img" />
  );
}
