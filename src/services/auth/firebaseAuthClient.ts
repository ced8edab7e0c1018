import { FirebaseError } from "firebase/app";
import {
  type ActionCodeSettings,
  type Auth,
  type AuthCredential,
  EmailAuthProvider,
  GoogleAuthProvider,
  isSignInWithEmailLink,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendSignInLinkToEmail,
  signInAnonymously,
  signInWithCredential,
  signInWithEmailLink,
  signOut,
  type User,
} from "firebase/auth";

import {
  type AuthClient,
  AuthError,
  type AuthErrorCode,
  type AuthUser,
  type SignInCredential,
  type SignInProvider,
} from "src/services/auth/AuthClient";
import { createTaskQueue } from "src/services/concurrency/taskQueue";

const PROVIDERS_BY_FIREBASE_ID: Record<string, SignInProvider> = {
  "apple.com": "apple",
  "google.com": "google",
  // Firebase uses this id for email links too.
  password: "email",
};

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, AuthErrorCode> = {
  "auth/account-exists-with-different-credential": "provider-conflict",
  "auth/argument-error": "invalid-link",
  "auth/expired-action-code": "invalid-link",
  "auth/invalid-action-code": "invalid-link",
  "auth/invalid-credential": "invalid-credential",
  "auth/invalid-email": "invalid-email",
  "auth/missing-email": "invalid-email",
  "auth/missing-or-invalid-nonce": "invalid-credential",
  "auth/network-request-failed": "unreachable",
  "auth/quota-exceeded": "too-many-requests",
  "auth/timeout": "unreachable",
  "auth/too-many-requests": "too-many-requests",
  "auth/user-disabled": "user-disabled",
  "auth/user-mismatch": "user-mismatch",
  "auth/user-token-expired": "signed-out",
};

async function translateErrors<Result>(runOperation: () => Promise<Result>): Promise<Result> {
  try {
    return await runOperation();
  } catch (error) {
    const code =
      error instanceof FirebaseError ? ERROR_CODES_BY_FIREBASE_CODE[error.code] : undefined;
    throw new AuthError(code ?? "unknown", { cause: error });
  }
}

function toAuthUser({ uid, isAnonymous, email, providerData }: User): AuthUser {
  const providers = providerData.flatMap(
    ({ providerId }) => PROVIDERS_BY_FIREBASE_ID[providerId] ?? [],
  );
  return { uid, isAnonymous, email, providers };
}

function toFirebaseCredential(credential: SignInCredential): AuthCredential {
  switch (credential.provider) {
    case "email": {
      return EmailAuthProvider.credentialWithLink(credential.email, credential.link);
    }
    case "apple": {
      const { idToken, rawNonce } = credential;
      return new OAuthProvider("apple.com").credential({ idToken, rawNonce });
    }
    case "google": {
      return GoogleAuthProvider.credential(credential.idToken);
    }
  }
}

export function createFirebaseAuthClient(
  auth: Auth,
  emailLinkSettings: Omit<ActionCodeSettings, "handleCodeInApp">,
): AuthClient {
  // The SDK keeps the sign-in that finishes last, so an anonymous one could replace an account.
  const enqueueSignIn = createTaskQueue();

  async function getRestoredUser(): Promise<User | null> {
    await auth.authStateReady();
    return auth.currentUser;
  }

  return {
    async getCurrentUser() {
      const user = await getRestoredUser();
      return user && toAuthUser(user);
    },
    addUserListener: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && toAuthUser(user))),
    sendEmailLink: (email) =>
      translateErrors(() =>
        sendSignInLinkToEmail(auth, email, { ...emailLinkSettings, handleCodeInApp: true }),
      ),
    isEmailLink(url) {
      try {
        return isSignInWithEmailLink(auth, url);
      } catch {
        // The SDK throws a URIError for invalid percent-encoding, which any deep link can contain.
        return false;
      }
    },
    signIn: (credential) =>
      enqueueSignIn(async () => {
        const { user } = await translateErrors(() =>
          credential.provider === "email"
            ? signInWithEmailLink(auth, credential.email, credential.link)
            : signInWithCredential(auth, toFirebaseCredential(credential)),
        );
        return toAuthUser(user);
      }),
    signInAnonymously: () =>
      enqueueSignIn(async () => {
        const currentUser = await getRestoredUser();
        if (currentUser) {
          return toAuthUser(currentUser);
        }
        const { user } = await translateErrors(() => signInAnonymously(auth));
        return toAuthUser(user);
      }),
    async reauthenticate(credential) {
      const user = await getRestoredUser();
      if (!user) {
        throw new AuthError("signed-out");
      }
      await translateErrors(() =>
        reauthenticateWithCredential(user, toFirebaseCredential(credential)),
      );
    },
    signOut: () => translateErrors(() => signOut(auth)),
  };
}
