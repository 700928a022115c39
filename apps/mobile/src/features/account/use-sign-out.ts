import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useAccount, useSession, useUser } from '../../session/app-context';
import { countUnsent } from '../../storage/unsent-count';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/overlay/toast';

/** Says what signing out would lose, and signs out if the user still wants to. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const { vault } = useAccount();
  const { role } = useUser();
  const confirm = useConfirm();
  const toast = useToast();

  async function signOut(): Promise<void> {
    const { total: count } = await countUnsent(vault);
    const unsent = count > 0 ? [t('account.signOut.unsent', { count })] : [];
    const isConfirmed = await confirm({
      icon: LogOut,
      title: t('account.signOut.title'),
      message: [...unsent, t(`account.signOut.${role}`)].join('\n\n'),
      confirmLabel: t('account.signOut.action'),
      danger: true,
    });
    if (isConfirmed) await session.signOut();
  }

  return () => signOut().catch(toast.error);
}
