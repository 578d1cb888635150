import { screen, waitFor, within } from '@testing-library/react-native';

/** Waits for the dashboard's tile of that name to show an amount, such as `138,00`. */
export function seeFigure(label, amount) {
  return waitFor(() => {
    const [tile] = screen.getAllByRole('button', { name: new RegExp(`^${label}`) });
    return within(tile).getByText(`${amount} lei`);
  });
}
