import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../../styles/theme.js';
import BarText from './BarText.jsx';
import Footer from './Footer.jsx';
import IconButton from './IconButton.jsx';
import Row from './Row.jsx';
import ScrollBody from './ScrollBody.jsx';
import Titles from './Titles.jsx';

/** The navigator gives a pushed screen `onBack`, and a tab `onSettings`. */
export const HeaderContext = createContext({});

/**
 * A screen: a white header (`title`, `subtitle`, `actions`, and `pinned` under
 * them), a body, a `floating` button and a fixed `footer`. The body scrolls,
 * with gutters and gaps; for a list, set `scroll={false}` and use `layout.list`.
 */
export default function Screen({
  title,
  subtitle,
  actions,
  pinned,
  scroll = true,
  bodyRef,
  floating,
  footer,
  children,
}) {
  const { onBack, onSettings } = useContext(HeaderContext);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const runsUnderHomeBar = scroll && !footer && !floating;
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.header, { paddingTop: top }]}>
        <BarText>
          <Row
            gap="xs"
            style={[
              styles.bar,
              !onBack && styles.indented,
              !actions && !onSettings && styles.plainEnd,
            ]}
          >
            {onBack && (
              <IconButton icon="arrow-left" label="Back" onPress={onBack} />
            )}
            <Titles {...{ title, subtitle }} lines={2} style={styles.titles} />
            {actions}
            {onSettings && (
              <IconButton
                icon="cog-outline"
                label="Settings"
                onPress={onSettings}
              />
            )}
          </Row>
          {pinned && <View style={styles.pinned}>{pinned}</View>}
        </BarText>
      </View>
      <View style={layout.fill}>
        {scroll ? (
          <ScrollBody
            ref={bodyRef}
            contentStyle={[
              floating && layout.list,
              runsUnderHomeBar && { paddingBottom: bottom + space.lg },
            ]}
          >
            {children}
          </ScrollBody>
        ) : (
          children
        )}
        {floating}
      </View>
      {!runsUnderHomeBar && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  bar: { minHeight: 62, paddingHorizontal: space.xs },
  titles: { paddingVertical: space.sm },
  indented: { paddingLeft: space.lg },
  plainEnd: { paddingRight: space.lg },
  pinned: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
});
