import { Txt, type TxtProps } from './Txt';
import { useCramped } from './useCramped';

/** A screen's heading. It shares a line with buttons, so it grows less than other text. */
export function BarTitle(props: TxtProps) {
  return (
    <Txt
      role="heading"
      size="title"
      numberOfLines={2}
      maxFontSizeMultiplier={useCramped() ? 1.2 : 1.5}
      {...props}
    />
  );
}
