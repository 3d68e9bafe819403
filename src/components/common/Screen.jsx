import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../../styles/theme.js';
import Footer from './Footer.jsx';
import IconButton from './IconButton.jsx';
import Row from './Row.jsx';
import ScrollBody from './ScrollBody.jsx';
import Text from './Text.jsx';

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
        <Row gap="xs" style={[styles.bar, !onBack && styles.indented]}>
          {onBack && (
            <IconButton icon="arrow-left" label="Back" onPress={onBack} />
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="small"
                color="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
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
  bar: { minHeight: 56, paddingHorizontal: space.xs },
  titles: { flex: 1, paddingTop: space.xs, paddingBottom: 6 },
  indented: { paddingLeft: space.lg },
  pinned: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
});
