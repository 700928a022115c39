import { flagRoutes, patientRoutes, type Flag, type PatientOverview } from '@glomera/shared';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routeKey } from '../../api/query-keys';
import { useAccount } from '../../session/app-context';
import { useServerMutation } from '../../session/use-server-query';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import { haptics } from '../../ui/haptics';
import { Sheet } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/toast';
import { FlagDetails } from './flag-details';

export function ReviewSheet(props: { patient: PatientOverview; onClose: () => void }): ReactNode {
  const { patientId, displayName, flags, today } = props.patient;
  const { t } = useTranslation();
  return (
    <Sheet title={t('flags.open')} subtitle={displayName} onClose={props.onClose}>
      <View className="gap-3.5">
        {flags.map((flag) => (
          <Fragment key={flag.id}>
            <Divider />
            <FlagDetails flag={flag} today={today} />
            <ReviewButton patientId={patientId} flag={flag} />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

function ReviewButton({ patientId, flag }: { patientId: string; flag: Flag }): ReactNode {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const toast = useToast();
  const review = useServerMutation(flagRoutes.review, [
    patientRoutes.overview,
    patientRoutes.list,
    flagRoutes.reviewed,
  ]);

  async function markReviewed(): Promise<void> {
    const { id: flagId, revision } = flag;
    try {
      await review.mutateAsync({ params: { patientId, flagId }, body: { revision } });
      haptics.save();
    } catch (error) {
      toast.error(error);
      // The refusal may be over a reading that this device has not heard of.
      await queryClient.invalidateQueries({ queryKey: routeKey(patientRoutes.overview) });
    }
  }

  return (
    <Button
      variant="secondary"
      icon={Check}
      label={t('flags.markReviewed')}
      aria-label={`${t('flags.markReviewed')}: ${t(`flags.kind.${flag.kind}`)}`}
      busy={review.isPending}
      onPress={markReviewed}
    />
  );
}
