import type { ComponentProps, ReactNode } from 'react';
import { Icon } from './icon';
import { useLargeText } from './use-cramped';

/** An icon before a text. It is hidden with large text, which needs the full line width. */
export function LeadingIcon(props: ComponentProps<typeof Icon>): ReactNode {
  return useLargeText() ? null : <Icon {...props} />;
}
