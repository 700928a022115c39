import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../session/app-context';

export function StartRedirect(): ReactNode {
  const { account, tokens } = useStore(useSession().state);
  if (!account) return <Redirect href="/welcome" />;
  if (!tokens) return <Redirect href="/sign-in-again" />;
  return (
    <Redirect href={account.profile.user.getState().role === 'patient' ? '/home' : '/patients'} />
  );
}
