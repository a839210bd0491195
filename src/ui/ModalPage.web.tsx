import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { PageFrame, type PageProps } from './PageFrame';
import { contentWidths, corners, gaps, makeStyles, useLayoutSize } from './theme';
import { useModalKeys } from './useModalKeys';
import { useReturnFocus } from './useReturnFocus';

/**
 * Full screen at phone widths, otherwise a card over the dimmed page. It is drawn in place, with no
 * portal, so that a route pushed on top covers it and what was typed is still there afterwards.
 * A click outside does nothing: a slip must not close a form.
 */
export function ModalPage(props: PageProps): ReactElement {
  const styles = useStyles();
  const panel = useRef<View>(null);
  const card = useLayoutSize() !== 'phone';
  const hug = card && props.scroll;
  useReturnFocus();
  useModalKeys(panel, props.onClose ?? props.onBack);

  return (
    <View style={[styles.backdrop, card && styles.centred]}>
      <View
        ref={panel}
        role="dialog"
        aria-modal
        aria-label={props.title}
        tabIndex={-1}
        style={[styles.panel, card && styles.card, !hug && styles.tall]}
      >
        <PageFrame width="narrow" {...props} hug={hug} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  centred: { alignItems: 'center', justifyContent: 'center', padding: gaps.xl },
  panel: { flexShrink: 1, width: '100%', backgroundColor: colors.page },
  tall: { flex: 1 },
  card: {
    maxWidth: contentWidths.narrow,
    maxHeight: 860,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: corners.lg,
  },
}));
