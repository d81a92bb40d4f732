import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toast } from 'toastify-react-native';
import App from '../../../src/App';
import { createFixture, createSignedInFixture } from '../../support/fixture';
import { buildFormReport, buildPageReport } from '../../support/records';
import { createWebViewDriver } from './webViewDriver';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

let backListeners = [];
let renderedServices = null;

configure({ asyncUtilTimeout: 5000 });
Dimensions.set({ window: { ...WINDOW_METRICS.frame, scale: 2, fontScale: 1 } });

beforeEach(() => {
  // The stack navigator updates its state two frames after a screen mounts,
  // outside act(). The test renderer draws no frames.
  jest.spyOn(global, 'requestAnimationFrame').mockReturnValue(0);
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      backListeners = [listener, ...backListeners];
      return {
        remove: () =>
          (backListeners = backListeners.filter(other => other !== listener)),
      };
    });
});

// A toast's timer outlives its host.
afterEach(() => act(async () => Toast.hide()));

function addWebView(createBaseFixture) {
  return async ({ platform = 'android', ...options } = {}) => {
    const webView = createWebViewDriver(platform);
    const extraAdapters = {
      WebView: webView.WebView,
      TimePicker: 'TimePicker',
    };
    const fixture = await createBaseFixture({
      platform,
      extraAdapters,
      ...options,
    });
    const { serverUrl } = fixture.server;
    const signInUrl = `${serverUrl}auth/logon.aspx`;
    return {
      ...fixture,
      webView,
      signInUrl,
      loadSignInPage: changes =>
        webView.loadPage(buildFormReport(signInUrl, changes)),
      loadInbox: async () => {
        await webView.loadPage(
          buildPageReport(serverUrl, { mailboxVersion: '15.1' }),
        );
        await waitForCheck();
      },
    };
  };
}

export const createFreshInstall = addWebView(createFixture);
export const createSignedInPhone = addWebView(createSignedInFixture);

export async function renderApp(services) {
  renderedServices = services;
  await render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
}

export async function openInbox(options) {
  const phone = await createSignedInPhone(options);
  await renderApp(phone.services);
  await phone.loadInbox();
  return phone;
}

export function waitForCheck() {
  return act(() => renderedServices.checkRunner.waitUntilIdle());
}

export async function pressControl(role, name) {
  await fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressBack() {
  return act(async () => backListeners.some(listener => listener()));
}

export async function openScreen(name) {
  await pressButton('Open menu');
  await pressButton(new RegExp(`^\\W*${name}`));
}

export async function renderScreen({ services }, name) {
  await renderApp(services);
  await openScreen(name);
}

export async function resumeApp({ appState }) {
  await act(async () => appState.setActive(false));
  await act(async () => appState.setActive(true));
  await waitForCheck();
}

export function pickTime(time) {
  const [picker] = screen.container.queryAll(
    ({ type }) => type === 'TimePicker',
  );
  return act(async () => picker.props.onChange(new Date(time)));
}
