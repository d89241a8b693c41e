import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

/** Leaves the field's label visible above it. */
const FIELD_TOP_MARGIN = 64;

/** Scrolls the focused field toward the top when the keyboard opens, which reveals its error and button too. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        // A field of another screen is no descendant of `contentRef`, so it is not measured.
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_left, top) =>
            scrollRef.current?.scrollTo({
              y: Math.max(0, top - FIELD_TOP_MARGIN),
            }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} collapsable={false} style={styles.grow}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
