import {
  createContext,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme.js';

const RevealContext = createContext({ reveal() {}, follow() {} });

/**
 * Inside a ScrollBody: `reveal(view)` scrolls a view into sight, and
 * `follow(view)` does so whenever the keyboard takes room, until given null.
 */
export const useReveal = () => useContext(RevealContext);

/** The scrolling body of every screen and sheet. Its `ref` has `reveal(view)`. */
export default function ScrollBody({ ref, style, contentStyle, children }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const port = useRef({ offset: 0, height: 0, followed: null }).current;

  const controls = useMemo(() => {
    function scrollToShow(_left, top, _width, height) {
      const showsEnd = top + height + space.xxl - port.height;
      const y = Math.min(Math.max(port.offset, showsEnd), top - space.lg);
      if (y !== port.offset) {
        scroller.current?.scrollTo({ y: Math.max(y, 0) });
      }
    }
    return {
      reveal: view => view?.measureLayout(content.current, scrollToShow),
      follow(view) {
        port.followed = view;
      },
    };
  }, [port]);
  useImperativeHandle(ref, () => controls, [controls]);

  return (
    <ScrollView
      ref={scroller}
      style={style}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        port.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        port.height = nativeEvent.layout.height;
        controls.reveal(port.followed);
      }}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.grow, styles.content, contentStyle]}
      >
        <RevealContext value={controls}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { padding: space.lg, gap: space.md },
});
