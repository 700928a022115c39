import { labLines, labTitle, type LabResult } from '@glomera/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useFormat } from '../../i18n/use-format';
import { cx } from '../../ui/cx';
import { Icon, IconTile } from '../../ui/icon';
import { Press } from '../../ui/press';
import { Text } from '../../ui/text';
import { useLargeText } from '../../ui/use-cramped';
import { LAB_ICONS } from './lab-icons';
import { LabSummary } from './lab-summary';

interface Props {
  lab: LabResult;
  /** Shown under the summary, such as the state of its files. */
  badge?: ReactNode;
  onPress: () => unknown;
}

/** A row of a joined `List`. */
export function LabRow({ lab, badge, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const locale = useLocale();
  const isLarge = useLargeText();
  const lines = labLines(lab, locale).filter(({ value }) => value !== null);
  const level = lab.type === 'tacrolimus' ? lines[0] : undefined;
  const files = lab.attachmentIds.length;
  const facts = [
    format.day(lab.takenAt),
    lab.beforeMorningDose === false && t('labs.afterDose'),
    files > 0 && t('labs.files', { count: files }),
  ];

  return (
    <Press onPress={onPress} className="min-h-14 py-2.5">
      <View className="flex-row items-center gap-3">
        {!isLarge && <IconTile icon={LAB_ICONS[lab.type]} />}
        <View className={isLarge ? 'flex-1' : 'flex-1 flex-row items-center gap-2'}>
          <View className="shrink grow">
            <Text variant="strong" numberOfLines={2}>
              {labTitle(lab, locale)}
            </Text>
            <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>
          </View>
          {level && (
            <View className={isLarge ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end'}>
              <Text variant="value">{level.value}</Text>
              <Text variant="caption">{level.unit}</Text>
            </View>
          )}
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </View>
      <View className={cx('gap-0.5 pr-1', !isLarge && 'pl-14')}>
        {!level && <LabSummary lines={lines} />}
        {lines.length === 0 && !!lab.conclusion && (
          <Text variant="detail" color="ink" numberOfLines={2}>
            {lab.conclusion}
          </Text>
        )}
        {badge}
      </View>
    </Press>
  );
}
