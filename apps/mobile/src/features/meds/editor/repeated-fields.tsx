import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, type Action } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';

const LABEL_HEIGHT = 20;
const LABEL_GAP = 6;

/** One of several like rows of fields, with the button that removes it level with the first box. */
export function Removable({
  remove,
  children,
}: {
  remove?: Action;
  children: ReactNode;
}): ReactNode {
  const marginTop = LABEL_HEIGHT * useWindowDimensions().fontScale + LABEL_GAP;
  return (
    <View className="flex-row items-start">
      <View className="flex-1 gap-3">{children}</View>
      {remove && (
        <View className="-mr-3" style={{ marginTop }}>
          <IconButton {...remove} icon={X} />
        </View>
      )}
    </View>
  );
}

export function AddAnother(action: Action): ReactNode {
  return <Button {...action} variant="text" icon={Plus} alignStart className="-my-1.5" />;
}
