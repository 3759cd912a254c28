import signingKey from '../../server/dev/signing-key.json';

export interface ProcessDefinition {
  name: string;
  command: string;
  env: Record<string, string>;
}

export const API_PORT = Number(process.env.PARAPET_API_PORT || 8000);
export const METRO_PORT = Number(process.env.PARAPET_METRO_PORT || 8081);
export const PREVIEW_PORT = Number(process.env.PARAPET_PREVIEW_PORT || 8082);

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // No terminal interface and no debugger window, whose binary is a download.
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** The server listens on IPv4 only, and `localhost` can resolve to IPv6 first. */
export function getApiUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

/** The variables that app.config.ts reads, for a development build. */
export const APP_ENVIRONMENT = {
  ...EXPO_ENVIRONMENT,
  PARAPET_BUILD_PROFILE: 'development',
  PARAPET_API_URL: process.env.PARAPET_API_URL || getApiUrl(API_PORT),
  PARAPET_THREATDB_PUBLIC_KEYS: process.env.PARAPET_THREATDB_PUBLIC_KEYS || signingKey.publicKey,
};

export function defineApiProcess(port: number, options: string[] = []): ProcessDefinition {
  return {
    name: 'api',
    command: [`poetry -C server run python -m dev --port ${port}`, ...options].join(' '),
    env: { PYTHONUNBUFFERED: '1' },
  };
}

export function defineMetroProcess(port: number): ProcessDefinition {
  return { name: 'metro', command: `expo start --dev-client --port ${port}`, env: APP_ENVIRONMENT };
}

/** Without `apiUrl`, the preview uses the API stand-in. */
export function definePreviewProcess(port: number, apiUrl = ''): ProcessDefinition {
  return {
    name: 'preview',
    command: `expo start dev --web --port ${port}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
  };
}
