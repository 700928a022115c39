import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Target from 'lucide-react-native/icons/target';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../session/app-context';
import { Divider } from '../../ui/divider';
import { Sheet, SheetOption } from '../../ui/overlay/sheet';
import { useEndLink } from '../links/use-end-link';
import type { PatientProps } from './routed-patient';

interface Props extends PatientProps {
  onSetTarget: () => void;
  onClose: () => void;
}

export function OverviewMenu({ patient, onSetTarget, onClose }: Props): ReactNode {
  const { patientId, linkId, displayName, profile } = patient;
  const { t } = useTranslation();
  const { chat } = useAccount();
  const endLink = useEndLink();

  async function end(): Promise<void> {
    if (!(await endLink(linkId, displayName))) return;
    router.dismissTo('/patients');
    // The socket may be down. The threads also tell this device to drop the patient.
    await chat.fetcher.threads();
  }

  return (
    <Sheet title={displayName} subtitle={profile.email} onClose={onClose}>
      <SheetOption
        icon={ClipboardList}
        title={t('instructions.title')}
        onPress={() => router.push(`/patients/chat/${linkId}/instructions`)}
      />
      <SheetOption icon={Target} title={t('overview.target.title')} onPress={onSetTarget} />
      <SheetOption
        icon={ListChecks}
        title={t('flags.reviewed.title')}
        onPress={() => router.push(`/patients/${patientId}/flags`)}
      />
      <SheetOption
        icon={FileText}
        title={t('reports.report.title')}
        onPress={() => router.push(`/patients/${patientId}/report`)}
      />
      <Divider className="my-1" />
      <SheetOption danger icon={Unlink} title={t('links.end.action')} onPress={end} />
    </Sheet>
  );
}
