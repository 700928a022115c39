import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../session/app-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { AccountScope } from '../shell/account-scope';
import { SignInScreen } from './sign-in-screen';
import { useSignOut } from './use-sign-out';

export function SignInAgainScreen(): ReactNode {
  return (
    <AccountScope>
      <SameAccountSignIn />
    </AccountScope>
  );
}

function SameAccountSignIn(): ReactNode {
  const { t } = useTranslation();
  const { email, role } = useUser();
  const signOut = useSignOut();
  return (
    <SignInScreen
      onlyEmail={email}
      above={
        <Notice
          icon={LockKeyhole}
          title={t('account.expired.title')}
          message={t(`account.expired.${role}`)}
        />
      }
      below={<Button variant="dangerText" label={t('account.signOut.action')} onPress={signOut} />}
    />
  );
}
