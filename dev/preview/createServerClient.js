import axios from 'axios';
import { createStore } from 'zustand';

/** Calls the fake server's preview endpoints, which no fault or offline switch affects. */
export function createServerClient(origin) {
  const client = axios.create({
    baseURL: `${origin}/owa/preview`,
    withCredentials: true,
  });
  const statusStore = createStore(() => ({}));

  async function refreshStatus() {
    statusStore.setState((await client.get('/status')).data);
  }

  async function sendCommand(name, ...args) {
    statusStore.setState((await client.post(`/commands/${name}`, args)).data);
  }

  return { origin, client, statusStore, refreshStatus, sendCommand };
}
