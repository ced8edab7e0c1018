import { once } from "node:events";
import { createServer } from "node:http";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";

import { createEmulatorIdToken, fetchSignInLinks } from "dev/authEmulator";
import { emulatorFirebaseOptions } from "dev/emulatorConfig";
import { createFirebaseAuthClient } from "src/services/auth/firebaseAuthClient";
import { createSignedOutClient } from "test/emulator/support/clients";
import { createUniqueEmail } from "test/support/builders/createUniqueEmail";

function createAuthClient(auth = createSignedOutClient().auth) {
  return createFirebaseAuthClient(auth, { url: "http://localhost" });
}

function buildCredential(provider, email = createUniqueEmail()) {
  return { provider, idToken: createEmulatorIdToken(email), rawNonce: "nonce" };
}

async function requestEmailCredential(authClient, email = createUniqueEmail()) {
  await authClient.sendEmailLink(email);
  const linksByEmail = await fetchSignInLinks();
  return { provider: "email", email, link: linksByEmail.get(email) };
}

afterEach(() => jest.useRealTimers());

describe("email links", () => {
  it("signs in with the link that was sent", async () => {
    const authClient = createAuthClient();
    const credential = await requestEmailCredential(authClient);

    await authClient.signIn(credential);

    expect(await authClient.getCurrentUser()).toEqual({
      uid: expect.any(String),
      isAnonymous: false,
      email: credential.email,
      providers: ["email"],
    });
  });

  it("distinguishes a sign-in link from other URLs", async () => {
    const authClient = createAuthClient();
    const { link } = await requestEmailCredential(authClient);

    expect(authClient.isEmailLink(link)).toBe(true);
    expect(authClient.isEmailLink("doorpost://gate?requestId=1")).toBe(false);
  });

  it("does not recognize a URL with invalid percent-encoding", () => {
    expect(createAuthClient().isEmailLink("doorpost://gate?link=%E0%A4%A")).toBe(false);
  });

  it("rejects a used link", async () => {
    const authClient = createAuthClient();
    const credential = await requestEmailCredential(authClient);
    await authClient.signIn(credential);

    await expect(authClient.signIn(credential)).rejects.toHaveProperty("code", "invalid-link");
  });

  it("rejects a link without a code", async () => {
    const credential = { provider: "email", email: createUniqueEmail(), link: "http://localhost" };

    await expect(createAuthClient().signIn(credential)).rejects.toHaveProperty(
      "code",
      "invalid-link",
    );
  });

  it("rejects a link that was sent to another address", async () => {
    const authClient = createAuthClient();
    const credential = await requestEmailCredential(authClient);

    const user = authClient.signIn({ ...credential, email: createUniqueEmail() });

    await expect(user).rejects.toHaveProperty("code", "invalid-email");
  });
});

describe("sessions", () => {
  it.each(["apple", "google"])("signs in with a credential from %s", async (provider) => {
    const user = await createAuthClient().signIn(buildCredential(provider));

    expect(user.providers).toEqual([provider]);
  });

  it("creates an anonymous user when signed out", async () => {
    const user = await createAuthClient().signInAnonymously();

    expect(user).toMatchObject({ isAnonymous: true, email: null, providers: [] });
  });

  it("does not replace a signed-in user with an anonymous one", async () => {
    const authClient = createAuthClient();
    const user = await authClient.signIn(buildCredential("google"));

    expect(await authClient.signInAnonymously()).toEqual(user);
  });

  it("does not replace a sign-in that is still pending with an anonymous one", async () => {
    const authClient = createAuthClient();

    const [user, concurrentUser] = await Promise.all([
      authClient.signIn(buildCredential("google")),
      authClient.signInAnonymously(),
    ]);

    expect(concurrentUser).toEqual(user);
    expect(await authClient.getCurrentUser()).toEqual(user);
  });

  it("notifies a listener of the restored state, a sign-in and a sign-out", async () => {
    const authClient = createAuthClient();
    const listener = jest.fn();
    authClient.addUserListener(listener);

    const user = await authClient.signIn(buildCredential("google"));
    await authClient.signOut();

    expect(listener.mock.calls).toEqual([[null], [user], [null]]);
  });

  it("reports a network failure as unreachable", async () => {
    // After a failed request the SDK leaves its 30 s timer running, which would delay the exit.
    jest.useFakeTimers({ doNotFake: ["nextTick"] });
    const server = createServer((request) => request.socket.destroy()).listen(0, "127.0.0.1");
    await once(server, "listening");
    const auth = initializeAuth(initializeApp(emulatorFirebaseOptions, "disconnected"));
    connectAuthEmulator(auth, `http://127.0.0.1:${server.address().port}`, {
      disableWarnings: true,
    });

    const user = createAuthClient(auth)
      .signInAnonymously()
      .finally(() => server.close());

    await expect(user).rejects.toHaveProperty("code", "unreachable");
  });
});

describe("reauthenticate", () => {
  it("accepts a new email link of the current user", async () => {
    const authClient = createAuthClient();
    const { email } = await authClient.signIn(await requestEmailCredential(authClient));
    const credential = await requestEmailCredential(authClient, email);

    await expect(authClient.reauthenticate(credential)).resolves.toBeUndefined();
  });

  it("rejects the credential of another user", async () => {
    const authClient = createAuthClient();
    await authClient.signIn(buildCredential("google"));

    await expect(authClient.reauthenticate(buildCredential("google"))).rejects.toHaveProperty(
      "code",
      "user-mismatch",
    );
  });

  it("rejects when signed out", async () => {
    await expect(
      createAuthClient().reauthenticate(buildCredential("google")),
    ).rejects.toHaveProperty("code", "signed-out");
  });
});
