import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from './theme';

interface ScreenAreaProps {
  insideTabs?: boolean;
  /** An iOS modal: a sheet that starts below the status bar. */
  sheet?: boolean;
  children: ReactNode;
}

/** The part of the screen that system bars and the keyboard leave free. */
export function ScreenArea({ insideTabs, sheet, children }: ScreenAreaProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const bottom = insideTabs ? 0 : insets.bottom;
  // KeyboardAvoidingView takes its own top to be the window's. A sheet's is lower: it rests on
  // the bottom edge of an iPhone and floats in the middle of an iPad.
  const floats = Platform.OS === 'ios' && Platform.isPad;
  const top = sheet ? (window.height - height) / (floats ? 2 : 1) : 0;

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top - bottom}
      onLayout={sheet ? (event) => setHeight(event.nativeEvent.layout.height) : undefined}
      style={styles.screen}
    >
      <View
        style={[
          styles.screen,
          {
            paddingTop: sheet ? 0 : insets.top,
            paddingBottom: bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.page } }));
