import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { createRoot } from 'react-dom/client';
import { darkColors, lightColors } from '../../src/theme/colors';
import { createServerClient } from './createServerClient';
import ControlPanel from './panel/ControlPanel';
import { createPhone } from './phone/createPhone';
import SystemUi from './systemUi/SystemUi';

function defineColorProperties() {
  for (const [name, lightColor] of Object.entries(lightColors)) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${lightColor}, ${darkColors[name]})`,
    );
  }
}

/**
 * Starts the phone and the control panel, and returns the phone. A test sets
 * `window.previewOptions` to choose the server and the phone's first state.
 */
export async function startPreview(clock) {
  const { serverOrigin = import.meta.env.VITE_SERVER_ORIGIN, initialSnapshot } =
    window.previewOptions ?? {};

  defineColorProperties();
  const iconFont = new FontFace('MaterialDesignIcons', `url("${iconFontUrl}")`);
  document.fonts.add(await iconFont.load());

  const server = createServerClient(serverOrigin);
  const phone = await createPhone({ clock, server, initialSnapshot });

  createRoot(document.getElementById('system-ui')).render(
    <SystemUi phone={phone} />,
  );
  createRoot(document.getElementById('panel')).render(
    <ControlPanel phone={phone} server={server} />,
  );
  return phone;
}
