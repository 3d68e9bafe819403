import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text } from '../components/common/index.js';
import { useKeyboardShown } from '../hooks/useKeyboardShown.js';
import { colors, radius, space } from '../styles/theme.js';
import { tabs } from './routes/index.js';

const MOST_SHOWN = 99;
const useNoBadge = () => 0;

function TabButton({ tab, selected, onPress }) {
  const { name, icon, useBadge = useNoBadge } = tab;
  const count = useBadge();
  const ink = selected ? 'onPrimary' : 'onNavyIdle';
  return (
    <Tappable
      role="tab"
      aria-label={name}
      aria-selected={selected}
      accessibilityHint={count ? `${count} to look at` : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.lit]}>
        <Icon name={icon} size={24} color={ink} />
        {count > 0 && (
          <View style={styles.badge}>
            <Text variant="caption" color="onPrimary" allowFontScaling={false}>
              {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={ink}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {name}
      </Text>
    </Tappable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  const typing = useKeyboardShown();

  function open({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom },
        typing && styles.hidden,
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={tabs[index]}
          selected={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    backgroundColor: colors.navy,
  },
  hidden: { display: 'none' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.navy,
  },
  lit: { backgroundColor: colors.primary },
  badge: {
    position: 'absolute',
    top: -5,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: colors.navy,
    borderRadius: radius.full,
    backgroundColor: colors.badge,
  },
});
