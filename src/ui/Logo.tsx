import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

/** The mark of assets/icon.svg: a folder with a barcode. Its colours ignore the scheme. */
export function Logo({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024" aria-hidden>
      <Rect width={1024} height={1024} rx={228} fill="#2F6FED" />
      <Path
        fill="#FFFFFF"
        d="M192 300a64 64 0 0 1 64-64h150a64 64 0 0 1 48 22l44 50h270a64 64 0 0 1 64 64v352a64 64 0 0 1-64 64H256a64 64 0 0 1-64-64z"
      />
      <Path
        fill="#12161C"
        d="M296 424h52v248h-52zM376 424h24v248h-24zM444 424h68v248h-68zM540 424h24v248h-24zM608 424h24v248h-24zM660 424h68v248h-68z"
      />
      <Rect x={248} y={534} width={528} height={28} rx={14} fill="#FF6B4A" />
    </Svg>
  );
}
