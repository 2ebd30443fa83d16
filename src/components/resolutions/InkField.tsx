import { InkPad, type InkPadProps } from '../ink/InkPad';
import { StoredInkView } from '../ink/StoredInkView';
import { useStoredInk } from '../ink/useStoredInk';
import type { FormControl } from './useResolutionForm';

interface Props extends Pick<InkPadProps, 'onContact' | 'onScrollPast'> {
  control: FormControl;
}

/** The form's handwriting. A draft's can be changed only once it is on the device. */
export function InkField({ control: { form, change }, ...pad }: Props) {
  const draftKey = form.draftInk?.inkKey;
  const drafted = useStoredInk(draftKey);
  const strokes = draftKey ? drafted : form.strokes;
  if (typeof strokes === 'string') {
    return draftKey ? <StoredInkView inkKey={draftKey} /> : null;
  }
  return (
    <InkPad
      {...pad}
      strokes={strokes}
      onChange={next => change({ strokes: next, draftInk: null })}
    />
  );
}
