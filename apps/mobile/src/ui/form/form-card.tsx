import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../card';
import { Text } from '../text';
import { useCramped } from '../use-cramped';

export function FormCard({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Card className="gap-3">
      {!!title && (
        <Text variant="label" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </Card>
  );
}

/** Fields side by side, sharing the width by `weights`. They stack when the text is large. */
export function FieldRow(props: { weights?: number[]; children: ReactNode }): ReactNode {
  const stacked = useCramped(300);
  return (
    <View className={stacked ? 'gap-3' : 'flex-row gap-2.5'}>
      {Children.toArray(props.children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={!stacked && { flex: props.weights?.[index] ?? 1 }}>
            {child}
          </View>
        ))}
    </View>
  );
}
