import {
  createContext,
  useContext,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme.js';

const RevealContext = createContext({ reveal() {}, follow() {}, catchUp() {} });

/**
 * Inside a ScrollBody: `reveal(view)` scrolls a view into sight, and
 * `follow(view)` does so whenever the keyboard takes room, until given null.
 * Call `catchUp()` when the followed view grows.
 */
export const useReveal = () => useContext(RevealContext);

/** The scrolling body of every screen and sheet. Its `ref` has `reveal(view)`. */
export default function ScrollBody({ ref, style, contentStyle, children }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const port = useRef({ offset: 0, height: 0, followed: null }).current;

  const controls = useMemo(() => {
    const show = (view, { typing } = {}) =>
      view?.measureLayout(content.current, (_left, top, _width, height) => {
        const showsStart = top - space.lg;
        const showsEnd = top + height + space.xxl - port.height;
        // In a field too tall to fit, going to its start would hide the caret.
        const furthest = typing ? Math.max(showsStart, showsEnd) : showsStart;
        const nearest = Math.min(showsStart, showsEnd);
        const y = Math.min(Math.max(port.offset, nearest), furthest);
        if (y !== port.offset) {
          scroller.current?.scrollTo({ y: Math.max(y, 0) });
        }
      });
    return {
      reveal: view => show(view),
      follow(view) {
        port.followed = view;
      },
      catchUp: () => show(port.followed, { typing: true }),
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
        controls.catchUp();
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
