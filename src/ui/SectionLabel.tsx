import type { ReactElement } from 'react';

import { Txt, type TxtProps } from './Txt';
import { webProps } from './webProps';

export function SectionLabel(props: TxtProps): ReactElement {
  return (
    <Txt
      role="heading"
      variant="label"
      tone="quiet"
      {...webProps({ 'aria-level': 2 })}
      {...props}
    />
  );
}
