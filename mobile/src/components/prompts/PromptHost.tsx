import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, themedStyles } from '../../theme';
import TapShield from '../TapShield';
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

interface Waiting {
  prompt: Prompt;
  settle(answer: Answer): void;
}

/** One modal serves each dialog and menu in turn, as iOS drops a modal that opens as another closes. */
const PromptHost = ({ children }: { children: ReactNode }): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [queue, setQueue] = useState<Waiting[]>([]);
  const prompt = queue.at(0)?.prompt;

  const prompts = useMemo((): Prompts => {
    // A double tap asks twice. The second waits for ever, so its action never runs.
    const open = (next: Prompt): Promise<Answer> =>
      new Promise((settle) =>
        setQueue((waiting) =>
          waiting.some((each) => each.prompt.title === next.title)
            ? waiting
            : [...waiting, { prompt: next, settle }],
        ),
      );
    return {
      confirm: async (question) => (await open(question)) !== null,
      askText: open,
      showMenu: async (menu) => void (await open(menu)),
    };
  }, []);

  const close = (answer: Answer): void => {
    setQueue((waiting) => waiting.filter((each) => each !== queue[0]));
    queue[0].settle(answer);
  };
  const dismiss = (): void => {
    if (prompt && ('items' in prompt || !prompt.needsAnswer)) close(null);
  };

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
          <TapShield key={prompt.title} />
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
