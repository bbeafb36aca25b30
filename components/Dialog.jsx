import { DialogFrame } from './DialogFrame';
import { Prompts } from './Prompts';

/**
 * A sheet on phones, and a centred box on wide screens. It is open for as long as it is rendered.
 * Its children scroll, unless it is `tall`: it then fills the screen, for a list that scrolls by itself.
 */
export function Dialog(props) {
  return <DialogFrame {...props} above={<Prompts />} />;
}
