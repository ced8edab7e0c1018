import { type AuthClient, AuthError } from "src/services/auth/AuthClient";
import { type BackendClient, BackendError } from "src/services/backend/BackendClient";

// The clients of a build without a Firebase project: always signed out and unreachable.

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new AuthError("unreachable"));
}

export const unconfiguredAuthClient: AuthClient = {
  getCurrentUser: () => Promise.resolve(null),
  addUserListener(listener) {
    const timeoutId = setTimeout(() => listener(null), 0);
    return () => clearTimeout(timeoutId);
  },
  sendEmailLink: rejectAsUnreachable,
  isEmailLink: () => false,
  signIn: rejectAsUnreachable,
  signInAnonymously: rejectAsUnreachable,
  reauthenticate: rejectAsUnreachable,
  signOut: () => Promise.resolve(),
};

export const unconfiguredBackendClient: BackendClient = {
  call: () => Promise.reject(new BackendError("unreachable")),
};
