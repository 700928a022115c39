import { router, usePathname } from 'expo-router';

export type EditorParams = {
  /** The medication to edit. Without it, a new one is added. */
  id?: string;
  /** The dose change to fill in. */
  order?: string;
};

/** Opens the editor in the current tab, so that saving leads back to where the patient was. */
export function useOpenEditor(): (params?: EditorParams) => void {
  const [, tab] = usePathname().split('/');
  return (params) => router.push({ pathname: `/${tab}/medication`, params });
}
