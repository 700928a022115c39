import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

export const GUTTERS = { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 24 };

/** True in a screen's body while nothing has padded it yet. */
export const NeedsGutters = createContext(false);

/** Pads its content from the screen's edges, unless something above it already has. */
export function Gutters({ children }: { children: ReactNode }): ReactNode {
  return use(NeedsGutters) ? <View style={GUTTERS}>{children}</View> : children;
}
