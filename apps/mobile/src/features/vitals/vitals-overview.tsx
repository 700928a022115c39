import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loadable } from '../../ui/loadable';
import { Text } from '../../ui/text';
import { useRecentVitals } from './use-recent-vitals';
import { VitalList } from './vital-list';
import { VitalTiles } from './vital-tiles';

export function VitalsOverview({ top, onAdd }: { top: ReactNode; onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loadable query={useRecentVitals()} skeleton={[48, 206, 200]}>
      {(vitals) => (
        <VitalList
          vitals={vitals}
          emptyTitle={t('vitals.empty')}
          onAdd={onAdd}
          top={
            <>
              {top}
              {vitals.length > 0 && (
                <>
                  <VitalTiles
                    vitals={vitals}
                    onPress={(type) => router.push(`/labs/vitals/${type}`)}
                  />
                  <Text variant="caption">{t('vitals.tapForTrend')}</Text>
                </>
              )}
            </>
          }
        />
      )}
    </Loadable>
  );
}
