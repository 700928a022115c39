import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FadeIn } from '../fade-in';
import { Icon } from '../icon';
import { Press } from '../press';
import { Text } from '../text';
import { shadows } from '../theme/tokens';
import { useProvided } from '../use-provided';
import { ToastStateContext } from './toast';

/** Screens and sheets each have one, so a toast is never under a sheet or over a footer. */
export function ToastOutlet(): ReactNode {
  const { t } = useTranslation();
  const { toast, dismiss, topOutlet, addOutlet } = useProvided(ToastStateContext);
  const id = useId();
  useEffect(() => addOutlet(id), [addOutlet, id]);

  if (!toast || topOutlet !== id) return null;
  const { message, action } = toast;
  return (
    <FadeIn key={message} rise={12}>
      <View
        role="status"
        className="mx-4 mb-2.5 flex-row items-center rounded-card bg-ink pl-4"
        style={shadows.floating}
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
          <Text variant="detail" color="onBrand" className="grow basis-1/2 py-3">
            {message}
          </Text>
          {action && (
            <Press
              className="min-h-12 min-w-12 justify-center"
              onPress={() => {
                dismiss();
                action.onPress();
              }}
            >
              <Text variant="strong" color="onBrand">
                {action.label}
              </Text>
            </Press>
          )}
        </View>
        <Press
          aria-label={t('common.dismiss')}
          onPress={dismiss}
          className="h-12 w-12 items-center justify-center"
        >
          <Icon icon={X} size={18} color="onBrand" />
        </Press>
      </View>
    </FadeIn>
  );
}
