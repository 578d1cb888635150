import { fireEvent, screen } from '@testing-library/react-native';
import { fill, openAppAs, press, seeNoMore } from './app';
import { aCuttableNetwork } from './network';

export async function openFeed() {
  fireEvent.press(await screen.findByRole('tab', { name: /^Flux/ }));
}

export async function writePost(text) {
  await press('Scrie un mesaj');
  await fill({ Mesaj: text });
  await press('Publică');
  await seeNoMore('Mesaj nou');
}

/** The app on a phone whose sockets can really be cut. */
export async function openAppOnCuttableNetwork(user) {
  const network = await aCuttableNetwork();
  const { firebase, device } = await openAppAs(user, { ports: network.ports });
  return {
    firebase,
    device,
    network,
    goOffline() {
      network.cut();
      device.setOnline(false);
    },
    goOnline() {
      network.restore();
      device.setOnline(true);
    },
  };
}
