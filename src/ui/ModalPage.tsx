import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { PageFrame, type PageProps } from './PageFrame';
import { ScreenArea } from './ScreenArea';

/** The frame of a route presented as 'modal' on phones and 'transparentModal' on the web. */
export function ModalPage(props: PageProps): ReactElement {
  return (
    <ScreenArea sheet={Platform.OS === 'ios'}>
      <PageFrame width="narrow" {...props} />
    </ScreenArea>
  );
}
