export const LOOPBACK_HOST = '127.0.0.1';
export const SMS_GATEWAY_DOMAIN = 'sms.pipit.test';
export const PREVIEW_PORT = 5173;
export const METRO_PORT = 8081;

/** A set of local servers. The emulator ports repeat firebase.<name>.json. */
export interface Environment {
  name: string;
  projectId: string;
  ports: {
    auth: number;
    firestore: number;
    functions: number;
    smtp: number;
    inbox: number;
  };
}

export const DEV_ENVIRONMENT: Environment = {
  name: 'dev',
  projectId: 'demo-pipit',
  ports: {
    auth: 9099,
    firestore: 8080,
    functions: 5001,
    smtp: 2525,
    inbox: 8025,
  },
};

export const TEST_ENVIRONMENT: Environment = {
  name: 'test',
  projectId: 'demo-pipit-test',
  ports: {
    auth: 9199,
    firestore: 8180,
    functions: 5101,
    smtp: 2625,
    inbox: 8125,
  },
};

export function getFunctionsUrl(
  { projectId, ports }: Environment,
  host: string = LOOPBACK_HOST,
): string {
  return `http://${host}:${ports.functions}/${projectId}/us-central1`;
}
