import type { Clock } from '../clock';
import type { Config } from '../config';
import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import type { PushSender } from './pushSender';

const APNS_PRODUCTION_ORIGIN = 'https://api.push.apple.com';
const APNS_DEVELOPMENT_ORIGIN = 'https://api.sandbox.push.apple.com';
const FCM_ORIGIN = 'https://fcm.googleapis.com';

function createFailingSender(groupName: string): PushSender {
  const reason = `The credential group "${groupName}" is missing`;
  return { send: async () => ({ status: 'failed', reason }) };
}

function createIosSender(origin: string, config: Config, clock: Clock): PushSender {
  const { APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_PRIVATE_KEY: privateKey } = config;
  return keyId && teamId && privateKey
    ? createApnsSender(origin, { keyId, teamId, privateKey, topic: config.APNS_TOPIC }, clock)
    : createFailingSender('apns');
}

/** The production sender. It routes each token to APNs or FCM. */
export function createPlatformSender(config: Config, clock: Clock): PushSender {
  const iosSenders = {
    production: createIosSender(APNS_PRODUCTION_ORIGIN, config, clock),
    development: createIosSender(APNS_DEVELOPMENT_ORIGIN, config, clock),
  };
  const androidSender = config.FCM_SERVICE_ACCOUNT
    ? createFcmSender(FCM_ORIGIN, config.FCM_SERVICE_ACCOUNT, clock)
    : createFailingSender('fcm');
  return {
    send(token, payload) {
      const sender = token.platform === 'ios' ? iosSenders[token.environment] : androidSender;
      return sender.send(token, payload);
    },
  };
}
