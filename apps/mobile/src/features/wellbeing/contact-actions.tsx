import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePorts } from '../../session/app-context';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/overlay/toast';
import { useDoctorLink } from '../links/use-doctor-link';

interface Props {
  /** Called before the chat opens, so that a dialog around these buttons can close. */
  onLeave?: () => void;
}

/** The ways to reach the linked doctor. With no doctor it draws nothing. */
export function ContactActions({ onLeave }: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = usePorts();
  const toast = useToast();
  const { data: link } = useDoctorLink();
  if (link?.status !== 'active') return null;

  const phone = link.peer.clinicPhone;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {phone !== null && (
        <Button
          icon={Phone}
          label={t('wellbeing.contact.call')}
          onPress={() =>
            device.dial(phone).catch(() => toast.show(t('wellbeing.contact.cannotCall', { phone })))
          }
          className="grow"
        />
      )}
      <Button
        variant={phone ? 'secondary' : 'primary'}
        icon={MessageCircle}
        label={t('wellbeing.contact.chat')}
        onPress={() => {
          onLeave?.();
          router.navigate('/chat');
        }}
        className="grow"
      />
    </View>
  );
}
