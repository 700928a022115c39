import { useEffect, useState, type ReactNode } from 'react';
import { Text } from 'react-native';

const MESSAGE = { margin: 'auto', maxWidth: 420, padding: 24, fontSize: 18 } as const;

/** A browser lets one tab of an address open SQLite. Another waits here until that one closes. */
export function OnlyTab({ children }: { children: ReactNode }): ReactNode {
  const [turn, setTurn] = useState<'asking' | 'waiting' | 'ours'>('asking');

  useEffect(() => {
    const holdForGood = (): Promise<never> => new Promise(() => setTurn('ours'));
    void navigator.locks.request('glomera', { ifAvailable: true }, (lock) => {
      if (lock) return holdForGood();
      setTurn('waiting');
      return navigator.locks.request('glomera', holdForGood);
    });
  }, []);

  if (turn !== 'waiting') return turn === 'ours' && children;
  return (
    <Text style={MESSAGE}>
      Glomera is already open at this address in another tab, and a browser lets only one tab use
      its storage. Close that tab, or use patient.localhost and doctor.localhost to be two people.
    </Text>
  );
}
