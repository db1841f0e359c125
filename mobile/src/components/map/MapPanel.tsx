import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { lift, MAX_TEXT_SCALE, space, themedStyles } from '../../theme';
import TextScaleLimit from '../TextScaleLimit';
import PanelSheet from './PanelSheet';
import type { PanelLayout } from './usePanelLayout';

interface Props {
  layout: PanelLayout;
  children?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Takes the place of the content and footer, which keep their state underneath. */
  detail?: ReactElement | null;
}

/** A bottom sheet in portrait and a side panel in landscape. */
const MapPanel = ({ layout, children, footer, detail }: Props): ReactElement => {
  const styles = useStyles();
  const safe = useSafeAreaInsets();
  const showsFooter = !!footer && !detail;
  const padding = [
    styles.content,
    layout.beside && { paddingTop: safe.top + space.m },
    !showsFooter && { paddingBottom: safe.bottom + space.l },
  ];

  const content = (
    <TextScaleLimit maxScale={MAX_TEXT_SCALE.content}>
      {!!children && (
        <ScrollView style={detail && styles.hidden} contentContainerStyle={padding}>
          {children}
        </ScrollView>
      )}
      {detail && (
        <ScrollView key={detail.key} contentContainerStyle={padding}>
          {detail}
        </ScrollView>
      )}
    </TextScaleLimit>
  );
  const foot = showsFooter && (
    <View
      onLayout={layout.onFooterLayout}
      style={[styles.footer, !layout.beside && styles.pinned, { paddingBottom: safe.bottom }]}
    >
      <TextScaleLimit maxScale={MAX_TEXT_SCALE.controls}>{footer}</TextScaleLimit>
    </View>
  );

  return layout.beside ? (
    <View style={[styles.side, { width: layout.sideWidth, paddingLeft: safe.left }]}>
      {content}
      {foot}
    </View>
  ) : (
    <>
      <PanelSheet layout={layout} coveredBelow={showsFooter ? layout.footerHeight : 0}>
        {content}
      </PanelSheet>
      {foot}
    </>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  side: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colours.page,
    ...lift.high,
  },
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.l },
  hidden: { display: 'none' },
  footer: { borderTopWidth: 1, borderTopColor: colours.line, backgroundColor: colours.card },
  pinned: { position: 'absolute', right: 0, bottom: 0, left: 0 },
}));

export default memo(MapPanel);
