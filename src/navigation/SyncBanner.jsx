import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  BarText,
  Button,
  Icon,
  ProgressBar,
  Row,
  Text,
} from '../components/common/index.js';
import { needALook, useAttentionCount } from '../hooks/useAttentionCount.js';
import { useRuntime } from '../hooks/useRuntime.js';
import { useSyncStatus } from '../hooks/useSession.js';
import { layout, space, tones } from '../styles/theme.js';

function useIsShowing(navigation, name) {
  const [showing, setShowing] = useState(false);
  useEffect(
    () =>
      navigation.addListener('state', () =>
        setShowing(navigation.getCurrentRoute()?.name === name),
      ),
    [navigation, name],
  );
  return showing;
}

function useBanner() {
  const navigation = useNavigation();
  const reviewing = useIsShowing(navigation, 'SyncStatus');
  const { syncNow } = useRuntime();
  const online = useSyncStatus(sync => sync.online);
  const paused = useSyncStatus(sync => sync.phase === 'paused');
  const progress = useSyncStatus(sync => sync.progress);
  const toLookAt = useAttentionCount();
  const review = toLookAt > 0 &&
    !reviewing && {
      label: 'Review',
      onPress: () => navigation.navigate('SyncStatus'),
    };

  if (!online) {
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      text: 'Offline – changes saved on phone',
      action: review,
    };
  }
  if (paused) {
    return {
      tone: 'danger',
      icon: 'sync-alert',
      text: 'Sync paused',
      action: { label: 'Retry', onPress: syncNow },
    };
  }
  if (review) {
    return {
      tone: 'warning',
      icon: 'alert-outline',
      text: needALook(toLookAt),
      action: review,
    };
  }
  return progress === null
    ? null
    : {
        tone: 'info',
        icon: 'cloud-download-outline',
        text: 'Bringing in your history',
        progress,
      };
}

/** The state of sync, over every screen of the practice. */
export default function SyncBanner({ children }) {
  const banner = useBanner();
  const insets = useSafeAreaInsets();
  // While it shows, it clears the status bar for the screen under it.
  const underBanner = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <View style={layout.fill}>
      {banner && (
        <View
          aria-live="polite"
          style={{
            paddingTop: insets.top,
            backgroundColor: tones[banner.tone].tint,
          }}
        >
          <BarText>
            <Row gap="sm" style={styles.line}>
              <Icon
                name={banner.icon}
                size={18}
                color={tones[banner.tone].ink}
              />
              <Text variant="label" style={layout.fill}>
                {banner.text}
              </Text>
              {banner.action && (
                <Button variant="quiet" compact {...banner.action} />
              )}
            </Row>
          </BarText>
          {'progress' in banner && (
            <ProgressBar label={banner.text} value={banner.progress} />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={banner ? underBanner : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 34, paddingLeft: space.lg, paddingRight: space.xs },
});
