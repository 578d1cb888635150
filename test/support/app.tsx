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

/** Waits for the topmost match: a sheet or a dialog comes after what it covers. */
async function findTop(name, findAll) {
  try {
    return await waitFor(() => {
      const match = findAll().at(-1);
      if (!match) {
        throw new Error('Not yet');
      }
      return match;
    });
  } catch (cause) {
    throw new Error(`${name} was not found. The screen says: ${visibleText()}`, { cause });
  }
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
  return findTop(text, () => screen.queryAllByText(text));
}

export function seeNoMore(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function press(name) {
  const findAll = () =>
    [...screen.queryAllByText(name), ...screen.queryAllByLabelText(name)].filter(isPressable);
  fireEvent.press(await findTop(name, findAll));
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

/** All that the phone's storage holds, as one text. */
export function savedOn({ stored }) {
  return [...stored.values()].join();
}
