import { configure, fireEvent, screen } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

export async function tapButtons(...names) {
  for (const name of names)
    await fireEvent.press(
      await screen.findByRole('button', { name, disabled: false }),
    );
}
