// The app's dev entry imports this file too, so it must stay free of Node imports.

/** The `demo-` prefix keeps the Firebase CLI from contacting a real project. */
export const PROJECT_ID = 'demo-oriole';

export const LOOPBACK_HOST = '127.0.0.1';

export const AUTH_PORT = 9099;
export const FIRESTORE_PORT = 8080;
export const FUNCTIONS_PORT = 5001;

export const SMTP_INBOX_PORT = 2525;
/** Receives the SMS gateway's requests and lists the messages of both inboxes. */
export const HTTP_INBOX_PORT = 8025;
export const EXPO_PORT = 8081;

/** Append `/<function name>` to reach a function from this machine. */
export const FUNCTIONS_ORIGIN = `http://${LOOPBACK_HOST}:${FUNCTIONS_PORT}/${PROJECT_ID}/us-central1`;
