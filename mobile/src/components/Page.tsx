import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, space, themedStyles, TOUCH_TARGET } from '../theme';
import Copy from './Copy';
import RoundButton from './RoundButton';

const EDGES_ABOVE_TABS: Edge[] = ['top', 'left', 'right'];

interface Props {
  title?: string;
  /** Shows a back button before the title. */
  onBack?: () => void;
  /** Sits at the end of the title row. */
  action?: ReactNode;
  /** The tab bar already clears the home bar. */
  inTab?: boolean;
  children: ReactNode;
}

/** A scrolling screen. The title scrolls too, so that large text never crowds out the content. */
const Page = ({ title, onBack, action, inTab, children }: Props): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation('common');
  return (
    <SafeAreaView edges={inTab ? EDGES_ABOVE_TABS : undefined} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          {title !== undefined && (
            <View style={styles.header}>
              {onBack && (
                <View style={styles.back}>
                  <RoundButton icon="arrow-back" label={t('back')} onPress={onBack} />
                </View>
              )}
              <Copy role="heading" variant="title" style={styles.title}>
                {title}
              </Copy>
              {action}
            </View>
          )}
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: space.l,
    padding: space.l,
  },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.xs,
  },
  back: { marginLeft: -space.s },
  title: { flexGrow: 1 },
}));

export default memo(Page);
