import { Icon } from '../Icon';

const RADIO = { on: 'checkmark-circle', off: 'ellipse-outline' };
const CHECKBOX = { on: 'checkbox', off: 'square-outline' };

/** The mark of a radio or, where `multiple` can be chosen, of a checkbox. Its row tells a screen reader. */
export function ChosenMark({ chosen, multiple }) {
  const { on, off } = multiple ? CHECKBOX : RADIO;
  return <Icon name={chosen ? on : off} size={24} tone={chosen ? 'brandText' : 'fieldBorder'} />;
}
