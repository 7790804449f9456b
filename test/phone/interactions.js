import { configure, fireEvent, screen } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

export async function tapButtons(...labels) {
  for (const label of labels) {
    // The computed name can start with an icon's glyph and end with a description.
    const name = new RegExp(`^\\W*${label}`);
    await fireEvent.press(
      await screen.findByRole('button', { name, disabled: false }),
    );
  }
}
