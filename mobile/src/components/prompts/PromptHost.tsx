import { memo, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, themedStyles } from '../../theme';
import DialogCard from './DialogCard';
import MenuCard from './MenuCard';
import {
  PromptsContext,
  type Menu,
  type Prompts,
  type Question,
  type TextQuestion,
} from './usePrompts';

type Prompt = Menu | Question | TextQuestion;
type Answer = string | null;

/** One modal serves every dialog and menu, because iOS drops a modal that opens as another closes. */
const PromptHost = ({ children }: { children: ReactNode }): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const settle = useRef<(answer: Answer) => void>(undefined);

  const prompts = useMemo((): Prompts => {
    const open = (next: Prompt): Promise<Answer> =>
      new Promise((resolve) => {
        settle.current?.(null);
        settle.current = resolve;
        setPrompt(next);
      });
    return {
      confirm: async (question) => (await open(question)) !== null,
      askText: open,
      showMenu: (menu) => void open(menu),
    };
  }, []);

  const close = (answer: Answer): void => {
    setPrompt(null);
    settle.current?.(answer);
  };
  const dismiss = (): void => close(null);

  return (
    <PromptsContext value={prompts}>
      {children}
      {prompt && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          aria-label={prompt.title}
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={dismiss}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.stage,
                'items' in prompt && styles.bottom,
                { paddingTop: insets.top + space.l, paddingBottom: insets.bottom + space.l },
              ]}
            >
              {'items' in prompt ? (
                <MenuCard menu={prompt} onClose={dismiss} />
              ) : (
                <DialogCard key={prompt.title} question={prompt} onAnswer={close} />
              )}
              <Pressable
                aria-hidden
                tabIndex={-1}
                style={[StyleSheet.absoluteFill, styles.behind]}
                onPress={dismiss}
              />
            </ScrollView>
          </KeyboardAvoidingView>
        </Modal>
      )}
    </PromptsContext>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.l,
  },
  bottom: { justifyContent: 'flex-end' },
  behind: { zIndex: -1 },
}));

export default memo(PromptHost);
