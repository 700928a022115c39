import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount, useUser } from '../../../session/app-context';
import { BrandMark } from '../../../ui/brand-mark';
import { Button } from '../../../ui/button';
import { Footnote } from '../../../ui/notice';
import { Layer, LayersWait } from '../../../ui/overlay/layer';
import { HeaderGround } from '../../../ui/screen/header';
import { Text } from '../../../ui/text';
import { AccountScope } from '../../shell/account-scope';
import { useLockState } from './use-lock-state';

const GROW = { flexGrow: 1 };

/** The screens stay mounted behind the lock, so a half-typed form is still there afterwards. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useLockState('isLocked');
  const isAway = useLockState('isAway');
  return (
    <>
      {/* A layer appears a frame late, which would show the screen for that long. */}
      <View
        aria-hidden={isLocked}
        collapsable={false}
        className={isLocked ? 'flex-1 opacity-0 web:invisible' : 'flex-1'}
      >
        {children}
      </View>
      {(isLocked || isAway) && (
        <LayersWait value={false}>
          <AccountScope>
            <LockCover isLocked={isLocked} />
          </AccountScope>
        </LayersWait>
      )}
    </>
  );
}

function LockCover({ isLocked }: { isLocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const { lock } = useAccount();
  const { role } = useUser();
  const shouldAsk = useLockState('shouldAsk') && isLocked;
  const { bottom } = useSafeAreaInsets();
  const title = t(isLocked ? 'privacy.lock.locked' : 'common.appName');
  const reason = t('privacy.lock.reason');

  useEffect(() => {
    if (shouldAsk) void lock.unlock(reason);
  }, [shouldAsk, lock, reason]);

  return (
    <Layer label={title} onClose={() => lock.unlock(reason)}>
      <View className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
        <ScrollView bounces={false} contentContainerStyle={GROW}>
          <HeaderGround style={GROW}>
            <View className="grow items-center justify-center gap-3 px-6 py-8">
              <BrandMark color="onHeader" />
              <Text role="heading" variant="title" color="onHeader" className="text-center">
                {title}
              </Text>
            </View>
          </HeaderGround>
          {isLocked && (
            <View className="w-full max-w-column gap-4 self-center p-4">
              {role === 'patient' && <Footnote text={t('privacy.lock.reminders')} />}
              <Button
                icon={LockKeyholeOpen}
                label={t('privacy.lock.unlock')}
                onPress={() => lock.unlock(reason)}
              />
            </View>
          )}
        </ScrollView>
      </View>
    </Layer>
  );
}
