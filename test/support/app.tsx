import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { companies } from '../../functions/src/core/firestore';
import { mediaEndpoint } from '../../src/api/firebase';
import { aClient, aClientOf } from './clients';
import { aFakeDevice } from './fakeDevice';
import { aMediaStore } from './media';

let running = null;

afterEach(closeApp);

/** Files go to the real media function, unless the device brings a `media` of its own. */
export function startApp({ firebase = aClient(), device = aFakeDevice() } = {}) {
  const media = aMediaStore(mediaEndpoint(firebase), device);
  running = render(<App firebase={firebase} device={{ media, ...device }} />);
  return { firebase, device };
}

export function closeApp() {
  running?.unmount();
  running = null;
}

/** Signs the user in, and opens the company that they act in. */
export async function openAppAs(user, { ports, device = aFakeDevice() } = {}) {
  const app = startApp({ firebase: await aClientOf(user, ports), device });
  const company = await companies.doc(user.companyId).get();
  await press(company.get('name'));
  await screen.findAllByRole('tab');
  return app;
}

/** The topmost match, since a sheet or a dialog comes after what it covers. */
function findTop(name) {
  return waitFor(() => {
    const matches = [...screen.queryAllByText(name), ...screen.queryAllByLabelText(name)];
    const pressable = matches.filter(isPressable).at(-1);
    if (!pressable) {
      throw new Error(`Nothing to press named ${name}. The screen says: ${visibleText()}`);
    }
    return pressable;
  });
}

function isPressable(element) {
  return element !== null && (!!element.props.onPress || isPressable(element.parent));
}

function visibleText() {
  return screen
    .queryAllByText(/\S/)
    .flatMap(text => text.children.filter(child => typeof child === 'string'))
    .join(' | ');
}

/** Waits for a text, given whole or as a pattern. */
export function see(text) {
  return waitFor(() => {
    const match = screen.queryAllByText(text).at(-1);
    if (!match) {
      throw new Error(`${text} is not shown. The screen says: ${visibleText()}`);
    }
    return match;
  });
}

export async function press(name) {
  fireEvent.press(await findTop(name));
}

export async function field(label) {
  return (await screen.findAllByLabelText(label)).at(-1);
}

/** Types into fields, by their labels. */
export async function fill(texts) {
  for (const [label, text] of Object.entries(texts)) {
    fireEvent.changeText(await field(label), text);
  }
}

export async function choose(label, value) {
  fireEvent(await field(label), 'valueChange', String(value));
}

export async function pickDate(label, day) {
  await press(label);
  fireEvent(await screen.findByTestId('date-picker'), 'pick', day);
}
