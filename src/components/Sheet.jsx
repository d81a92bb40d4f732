import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useTheme } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../hooks/useBackHandler';
import { radius, size, spacing } from '../theme/metrics';
import AppText from './AppText';
import { SheetCountContext } from './SheetProvider';

const SHEET_PADDING = 20;
const ENTER_ANIMATION = FadeIn.duration(140);
const EXIT_ANIMATION = FadeOut.duration(140);

// The library's own background and handle present themselves as sliders.
function Background({ style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.card }]}
    />
  );
}

function Handle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

/**
 * A bottom sheet that is open while it is mounted. It does not use
 * BottomSheetModal, which stays on screen if it is unmounted while opening.
 * With `requiresAnswer`, a tap outside does not close it.
 */
export default function Sheet({
  title,
  subtitle,
  requiresAnswer = false,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const setSheetCount = useContext(SheetCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);

  useBackHandler(() => {
    onClose();
    return true;
  });

  return (
    <Portal>
      <Animated.View
        entering={ENTER_ANIMATION}
        exiting={EXIT_ANIMATION}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        {!requiresAnswer && (
          <Pressable
            role="button"
            aria-label="Close"
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        )}
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={insets.top + spacing.page}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
          style={{
            marginHorizontal: Math.max(0, width - size.contentWidth) / 2,
          }}
        >
          <BottomSheetScrollView>
            <View
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={[
                styles.content,
                { paddingBottom: insets.bottom + SHEET_PADDING },
              ]}
            >
              <View>
                <AppText role="heading" aria-level={2} variant="title">
                  {title}
                </AppText>
                {Boolean(subtitle) && (
                  <AppText variant="caption" color="textSecondary">
                    {subtitle}
                  </AppText>
                )}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 14 },
  handle: { width: 36, height: 4, borderRadius: radius.pill, opacity: 0.6 },
  content: { gap: spacing.gap, paddingHorizontal: SHEET_PADDING },
});
