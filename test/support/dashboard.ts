import { screen, waitFor, within } from '@testing-library/react-native';

function buttonAround(element) {
  return element.props.role === 'button' ? element : buttonAround(element.parent);
}

/** Waits for the dashboard's tile of that name to show an amount, such as `138,00`. */
export function seeFigure(label, amount) {
  // By text, since polling by role and name is slow enough to hold up the app's own updates.
  return waitFor(() => {
    const [name] = screen.getAllByText(new RegExp(`^${label}`));
    return within(buttonAround(name)).getByText(`${amount} lei`);
  });
}
