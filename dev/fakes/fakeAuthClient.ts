import {
  type AuthClient,
  AuthError,
  type AuthErrorCode,
  type AuthUser,
  type SignInCredential,
} from "src/services/auth/AuthClient";

const EMAIL_LINK_PREFIX = "https://auth.example.com/sign-in?code=";

interface FakeAuthClient extends AuthClient {
  /** Every link that `sendEmailLink` issued, oldest first. Each is valid once. */
  readonly sentLinks: { email: string; link: string }[];
  setUser(user: AuthUser | null): void;
  /** Makes every network operation reject with `code`, until it is set to null. */
  setErrorCode(code: AuthErrorCode | null): void;
}

/** The fake reads an Apple or Google `idToken` as the user's email address. */
export function createFakeAuthClient(initialUser: AuthUser | null = null): FakeAuthClient {
  const listeners = new Set<(user: AuthUser | null) => void>();
  const sentLinks: FakeAuthClient["sentLinks"] = [];
  const usedLinks = new Set<string>();
  let currentUser = initialUser;
  let errorCode: AuthErrorCode | null = null;
  let anonymousUserCount = 0;

  function setUser(user: AuthUser | null): void {
    const hasUidChanged = user?.uid !== currentUser?.uid;
    currentUser = user;
    if (hasUidChanged) {
      for (const listener of listeners) {
        listener(user);
      }
    }
  }

  function simulateRequest(): Promise<void> {
    return errorCode ? Promise.reject(new AuthError(errorCode)) : Promise.resolve();
  }

  function consumeLink(email: string, link: string): string {
    const sentLink = sentLinks.find((candidate) => candidate.link === link);
    if (!sentLink || usedLinks.has(link)) {
      throw new AuthError("invalid-link");
    }
    if (sentLink.email !== email) {
      throw new AuthError("invalid-email");
    }
    usedLinks.add(link);
    return email;
  }

  async function verifyCredential(credential: SignInCredential): Promise<AuthUser> {
    await simulateRequest();
    const email =
      credential.provider === "email"
        ? consumeLink(credential.email, credential.link)
        : credential.idToken;
    return { uid: `uid-${email}`, isAnonymous: false, email, providers: [credential.provider] };
  }

  return {
    sentLinks,
    setUser,
    setErrorCode(code) {
      errorCode = code;
    },
    getCurrentUser: () => Promise.resolve(currentUser),
    addUserListener(listener) {
      listeners.add(listener);
      void Promise.resolve().then(() => {
        if (listeners.has(listener)) {
          listener(currentUser);
        }
      });
      return () => listeners.delete(listener);
    },
    async sendEmailLink(email) {
      await simulateRequest();
      sentLinks.push({ email, link: `${EMAIL_LINK_PREFIX}${sentLinks.length}` });
    },
    isEmailLink: (url) => url.startsWith(EMAIL_LINK_PREFIX),
    async signIn(credential) {
      const user = await verifyCredential(credential);
      setUser(user);
      return user;
    },
    async signInAnonymously() {
      if (currentUser) {
        return currentUser;
      }
      await simulateRequest();
      anonymousUserCount += 1;
      const uid = `anonymous-${anonymousUserCount}`;
      const user: AuthUser = { uid, isAnonymous: true, email: null, providers: [] };
      setUser(user);
      return user;
    },
    async reauthenticate(credential) {
      if (!currentUser) {
        throw new AuthError("signed-out");
      }
      const { email } = await verifyCredential(credential);
      if (email !== currentUser.email) {
        throw new AuthError("user-mismatch");
      }
    },
    signOut() {
      setUser(null);
      return Promise.resolve();
    },
  };
}
