import { Icon } from './Icon';

interface Props {
  isChecked: boolean;
}

/** The picture of a checkbox. Its parent has the role and the label. */
export function CheckMark({ isChecked }: Props) {
  return isChecked ? (
    <Icon name="checkbox" size={22} tone="accent" />
  ) : (
    <Icon name="square-outline" size={22} />
  );
}
