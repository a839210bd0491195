import type { ReactElement } from 'react';

import { PageFrame, type PageProps } from './PageFrame';
import { ScreenArea } from './ScreenArea';

export type { PageProps };

/** The frame of every screen; the navigators' own headers are off. */
export function Page({ insideTabs, ...props }: PageProps): ReactElement {
  return (
    <ScreenArea insideTabs={insideTabs}>
      <PageFrame {...props} />
    </ScreenArea>
  );
}
