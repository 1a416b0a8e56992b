import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/use-announcement';
import {
  type AsyncHandler,
  useAsyncHandler,
} from '../../hooks/use-async-handler';
import { useIsShortWindow, useIsWideLayout } from '../../hooks/use-layout';
import {
  CENTERED_COLUMN,
  GAP,
  MAX_COMPACT_FONT_SCALE,
  RADIUS,
} from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from '../common/app-text';
import { RoundButton } from '../common/round-button';
import { ScrollColumn } from '../common/scroll-column';
import { useSheet } from './sheet-context';

const ANIMATION_MS = 220;
const REDUCED_ANIMATION_MS = 1;

/** The second tap of a double tap must not hit the button that slides in under it. */
const FOOTER_INPUT_DELAY_MS = 450;

export interface SheetProps {
  title: string;
  /** Replaces closing when the user taps the close button or the backdrop. */
  onDismiss?: AsyncHandler;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  onDismiss,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { isOpen, close, remove } = useSheet();
  const [dismissSheet] = useAsyncHandler(onDismiss ?? close);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCentered = useIsWideLayout();
  const animationMs = useReducedMotion() ? REDUCED_ANIMATION_MS : ANIMATION_MS;
  const isFooterPinned = !useIsShortWindow();
  const bottomInset = isCentered ? 0 : insets.bottom;
  useAnnouncement(title);

  const [isFooterInert, setIsFooterInert] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsFooterInert(false),
      FOOTER_INPUT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  const footerView = footer && (
    <View style={[styles.footer, isFooterInert && styles.inert]}>{footer}</View>
  );

  return (
    <Modal
      isVisible={isOpen}
      // No native modal: iOS can drop a picker that is presented while one closes.
      coverScreen={false}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver
      animationIn={isCentered ? 'fadeIn' : 'slideInUp'}
      animationOut={isCentered ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={animationMs}
      backdropOpacity={0.6}
      onBackdropPress={dismissSheet}
      onModalHide={remove}
      accessibilityViewIsModal
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[
          styles.positioner,
          isCentered && styles.centered,
          { paddingTop: insets.top + GAP },
        ]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={[
            styles.panel,
            isCentered ? styles.floating : styles.docked,
            {
              backgroundColor: colors.page,
              borderColor: colors.hairline,
              paddingBottom: bottomInset,
            },
          ]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
            <RoundButton
              icon="xmark"
              label={t('common.close')}
              onPress={dismissSheet}
            />
          </View>
          <ScrollColumn>
            {children}
            {!isFooterPinned && footerView}
          </ScrollColumn>
          {isFooterPinned && footerView}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  positioner: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
  panel: {
    ...CENTERED_COLUMN,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  floating: { marginBottom: GAP },
  docked: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: GAP,
    paddingLeft: GAP,
    paddingRight: 6,
  },
  footer: { gap: 8, padding: GAP },
  inert: { pointerEvents: 'box-only' },
});
