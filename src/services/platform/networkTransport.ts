import axios from 'axios';
import type { ApiTransport } from './types';

/** The runtime's own XMLHttpRequest and WebSocket. */
export const networkTransport: ApiTransport = {
  sendRequest: config => axios.getAdapter(axios.defaults.adapter)(config),
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = event => handlers.onMessage(String(event.data));
    socket.onclose = () => handlers.onClose();
    return socket;
  },
};
