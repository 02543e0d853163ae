import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {App} from '../src/App';
import {prepareDevice} from './startStores';

// The first render of a screen loads React Native's lazy modules.
configure({asyncUtilTimeout: 10_000});

/** Renders the whole app and waits for its first screen. See `prepareDevice` for `options`. */
export async function renderApp(options) {
  const device = await prepareDevice(options);
  // Responses arrive over a socket at any time, so act() cannot enclose them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App deviceServices={device.deviceServices} />);
  await screen.findAllByRole('heading');
  return device;
}

/** Unmounts the app and renders it again with the same server and device storage. */
export function restartApp({server, deviceServices}) {
  screen.unmount();
  return renderApp({server, deviceServices});
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, {name, disabled: false});
  fireEvent.press(controls.at(-1));
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
