export const API_PORT = 8000;

/** The processes that serve the app in development: Metro for phones, and the browser preview. */
export const APP_COMMANDS = [
  { name: 'metro', command: 'react-native start --no-interactive' },
  {
    name: 'preview',
    command: 'vite --config dev/vite.config.mts',
    env: { PORCHNOTE_API_URL: `http://127.0.0.1:${API_PORT}` },
  },
];
