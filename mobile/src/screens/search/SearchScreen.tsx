import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import StateMessage from '../../components/StateMessage';
import type { StackProps } from '../../navigators/routes';
import { useAppStore } from '../../store/hooks';
import { selectFix } from '../../store/slices/location';
import { COLUMN_WIDTH, space, themedStyles } from '../../theme';
import SearchField from './SearchField';
import SearchResults from './SearchResults';
import Suggestions from './Suggestions';
import { useSearchResults } from './useSearchResults';
import { useSpotChoice } from './useSpotChoice';

const SearchScreen = (props: StackProps<'Search'>): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'common']);
  const store = useAppStore();
  const { purpose } = props.route.params;
  const [text, setText] = useState('');
  // Read once, so that results hold still while the vehicle moves.
  const [from] = useState(() => selectFix(store.getState()) ?? store.getState().journey.start);
  const outcome = useSearchResults(text, from);
  const choice = useSpotChoice(props);

  const body = (): ReactElement => {
    switch (outcome.state) {
      case 'idle':
        return <Suggestions purpose={purpose} choice={choice} />;
      case 'waiting':
        return <StateMessage state="loading" title={t('searching')} />;
      case 'found':
        return outcome.results.length > 0 ? (
          <SearchResults results={outcome.results} from={from} choice={choice} />
        ) : (
          <StateMessage
            state="empty"
            icon="search"
            title={t('none.title', { text: text.trim() })}
            message={t('none.message')}
          />
        );
      case 'failed': {
        const offline = outcome.failure === 'offline';
        const cause = offline ? 'offline' : (`common:failure.${outcome.failure}` as const);
        return (
          <StateMessage
            state="error"
            icon={offline ? 'cloud-offline-outline' : undefined}
            title={t(`${cause}.title`)}
            message={t(`${cause}.message`)}
            action={{ label: t('common:retry'), onPress: outcome.retry }}
          />
        );
      }
    }
  };

  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <View style={styles.column}>
          <SearchField
            text={text}
            placeholder={t(`placeholder.${purpose}`)}
            busy={outcome.busy}
            onChange={setText}
            onBack={props.navigation.goBack}
          />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.column}
        >
          {body()}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
}));

export default memo(SearchScreen);
