import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './card';
import { FadeIn } from './fade-in';

/** Stands in for cards that are loading, one for each of `heights`. */
export function Skeleton({ heights = [72, 72, 72] }: { heights?: number[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <FadeIn>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2.5">
        {heights.map((height, index) => (
          <Card key={index} flush>
            <View className="gap-2.5 overflow-hidden p-3.5" style={{ height }}>
              <View className="h-4 w-2/5 rounded-full bg-divider" />
              <View className="flex-1 rounded-control bg-page" />
            </View>
          </Card>
        ))}
      </View>
    </FadeIn>
  );
}
