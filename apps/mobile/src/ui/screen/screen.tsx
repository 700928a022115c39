import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from '../overlay/toast-outlet';
import { GUTTERS, NeedsGutters } from './gutters';
import { Header, type HeaderProps } from './header';
import { StripSlot } from './strip';
import { useIsOnTop } from './use-is-on-top';

interface BodyProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

interface Props extends HeaderProps, BodyProps {
  /** False for a body that scrolls itself, such as a `List`. It then gets no padding. */
  scroll?: boolean;
}

const FILL = { flex: 1 };
const AT_BOTTOM = { position: 'absolute', left: 0, right: 0, bottom: 0 } as const;
const CONTENT = { ...GUTTERS, gap: 10, flexGrow: 1 };
/** Room under the focused field for its error. */
const FIELD_CLEARANCE = 72;

export function Screen({ scroll = true, footer, children, ...header }: Props): ReactNode {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: tabBarHeight ? 0 : bottom }}>
      <KeyboardAvoidingView behavior="padding" enabled={!scroll} style={FILL}>
        <Header {...header} />
        {use(StripSlot)}
        {scroll ? (
          <ScrollingBody footer={footer} spaceBelow={tabBarHeight ?? bottom}>
            {children}
          </ScrollingBody>
        ) : (
          <>
            <View className="flex-1">
              <NeedsGutters value>{children}</NeedsGutters>
              <View style={AT_BOTTOM}>
                <Toasts />
              </View>
            </View>
            <Footer>{footer}</Footer>
          </>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

function ScrollingBody(props: BodyProps & { spaceBelow: number }): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const offset = { opened: props.spaceBelow };
  return (
    <>
      <View className="flex-1">
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={CONTENT}
          tabIndex={0}
        >
          {props.children}
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={offset} style={AT_BOTTOM}>
          <Toasts />
        </KeyboardStickyView>
      </View>
      <KeyboardStickyView
        offset={offset}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>{props.footer}</Footer>
      </KeyboardStickyView>
    </>
  );
}

function Footer({ children }: { children: ReactNode }): ReactNode {
  return children ? <View className="gap-2.5 bg-page px-4 py-2">{children}</View> : null;
}

function Toasts(): ReactNode {
  return useIsOnTop() && <ToastOutlet />;
}
