import { createContext, useContext, useEffect, useState } from 'react';
import { Animated, Easing, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton.js';
import { DISCARD_QUESTION } from '../../hooks/useLeaveGuard.js';
import { useSheets } from '../../hooks/useSheets.js';
import { colors, layout, radius, space } from '../../styles/theme.js';
import BarText from './BarText.jsx';
import Footer from './Footer.jsx';
import IconButton from './IconButton.jsx';
import Row from './Row.jsx';
import ScrollBody from './ScrollBody.jsx';
import Titles from './Titles.jsx';

export const CloseSheetContext = createContext(null);

const RISE = 80;
const CLOSING_DRAG = 100;
const CLOSING_SPEED = 900;

const settle = drop =>
  Animated.timing(drop, {
    toValue: 0,
    duration: 160,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();

/**
 * A bottom sheet, with `title`, `subtitle`, `pinned` and `footer` as on Screen.
 * While `dirty` it asks before it is dismissed. With `scroll={false}` it is
 * full height, for a list.
 */
export default function Sheet({
  title,
  subtitle,
  pinned,
  footer,
  dirty,
  scroll = true,
  bodyRef,
  children,
}) {
  const close = useContext(CloseSheetContext);
  const sheets = useSheets();
  const { top } = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(RISE));

  async function dismiss() {
    if (!dirty || (await sheets.confirm(DISCARD_QUESTION))) {
      close();
    }
  }

  useBackButton(dismiss);
  useEffect(() => {
    settle(drop);
  }, [drop]);

  const drag = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => drop.setValue(Math.max(translationY, 0)),
    onDeactivate({ translationY, velocityY, canceled }) {
      settle(drop);
      const closes = translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED;
      if (closes && !canceled) {
        dismiss();
      }
    },
  });

  return (
    <View style={[styles.scrim, { paddingTop: top + space.sm }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={dismiss}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[
          styles.sheet,
          !scroll && layout.fill,
          { transform: [{ translateY: drop }] },
        ]}
      >
        <BarText>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.head}>
              <View style={styles.handle} />
              <Row align="flex-start">
                <Titles {...{ title, subtitle }} style={styles.titles} />
                <IconButton
                  icon="close"
                  label="Close"
                  tone="neutral"
                  onPress={dismiss}
                />
              </Row>
            </View>
          </GestureDetector>
          {pinned && <View style={styles.head}>{pinned}</View>}
        </BarText>
        {scroll ? (
          <ScrollBody ref={bodyRef} contentStyle={styles.body}>
            {children}
          </ScrollBody>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        <Footer>{footer}</Footer>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  head: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  titles: { alignSelf: 'center' },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  body: { paddingTop: space.sm },
});
