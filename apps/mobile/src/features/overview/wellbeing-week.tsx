import { addDays, weekdayOf } from '@glomera/shared';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Loadable } from '../../ui/loadable';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { tones } from '../../ui/theme/tones';
import { useFlagText } from '../flags/use-flag-text';
import { LEVELS } from '../wellbeing/levels';
import type { PatientProps } from './routed-patient';
import { useMarksAround } from './use-patient-records';

const NO_MARK = { icon: Minus, tone: 'neutral' } as const;

export function WellbeingWeek(props: PatientProps & { onPress: () => void }): ReactNode {
  const { patientId, today, wellbeing: last } = props.patient;
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const text = useFlagText(today);
  const query = useMarksAround(patientId, today);
  const week = [-6, -5, -4, -3, -2, -1, 0]
    .map((offset) => addDays(today, offset))
    .map((day) => ({ day, level: query.data?.find((mark) => mark.day === day)?.level }));
  const title = t('overview.tiles.week');
  const spoken = week.map(({ day, level }) => {
    const mark = level ? t(`wellbeing.level.${level}`) : t('overview.tiles.noMark');
    return `${format.weekday(weekdayOf(day), 'long')}: ${mark}`;
  });

  return (
    <Loadable query={query} skeleton={[118]}>
      {() => (
        <Card aria-label={[title, ...spoken].join('. ')} onPress={props.onPress} className="gap-2">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="detail">{t('wellbeing.title')}</Text>
            <Text variant={last ? 'detailStrong' : 'detail'}>{text.lastMark(last)}</Text>
          </View>
          <View className="flex-row gap-1.5">
            {week.map(({ day, level }) => {
              const { icon, tone } = level ? LEVELS[level] : NO_MARK;
              return (
                <View key={day} className="flex-1 gap-1">
                  <View
                    className="h-10 items-center justify-center rounded-control"
                    style={{ backgroundColor: colors[level ? tones[tone].fill : 'page'] }}
                  >
                    <Icon icon={icon} color={tones[tone].text} />
                  </View>
                  <Text variant="caption" maxFontSizeMultiplier={1.2} className="text-center">
                    {format.weekday(weekdayOf(day))}
                  </Text>
                </View>
              );
            })}
          </View>
        </Card>
      )}
    </Loadable>
  );
}
