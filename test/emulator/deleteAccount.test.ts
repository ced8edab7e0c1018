import { EXPIRED_AUTHORIZATION_CODE } from "dev/functions/fakeAppleTokenRevoker";
import { createDeleteAccount } from "functions/src/deleteAccount";
import { adminAuth, firestore } from "test/emulator/support/admin";
import { createSignedInClient } from "test/emulator/support/clients";

const REQUEST = { appleAuthorizationCode: null };

function getUserDocuments(uid) {
  return [
    `users/${uid}`,
    `users/${uid}/rows/savedVerses_John.3.16`,
    `users/${uid}/installations/phone`,
    `entitlements/${uid}`,
  ].map((path) => firestore.doc(path));
}

async function createClientWithData() {
  const client = await createSignedInClient();
  await Promise.all(getUserDocuments(client.uid).map((document) => document.set({})));
  return client;
}

async function countUserDocuments(uid) {
  const snapshots = await firestore.getAll(...getUserDocuments(uid));
  return snapshots.filter((snapshot) => snapshot.exists).length;
}

function buildAuthData(uid, signInAgeSeconds) {
  const token = {
    auth_time: Date.now() / 1000 - signInAgeSeconds,
    firebase: { sign_in_provider: "apple.com" },
  };
  return { uid, token };
}

describe("deleteAccount", () => {
  it("removes the caller's documents and sign-in record", async () => {
    const client = await createClientWithData();

    await client.call("deleteAccount", REQUEST);

    expect(await countUserDocuments(client.uid)).toBe(0);
    await expect(adminAuth.getUser(client.uid)).rejects.toHaveProperty(
      "code",
      "auth/user-not-found",
    );
  });

  it("keeps the documents of another user", async () => {
    const [client, otherClient] = [await createClientWithData(), await createClientWithData()];

    await client.call("deleteAccount", REQUEST);

    expect(await countUserDocuments(otherClient.uid)).toBe(4);
  });

  it("succeeds when repeated", async () => {
    const client = await createClientWithData();
    await client.call("deleteAccount", REQUEST);

    await expect(client.call("deleteAccount", REQUEST)).resolves.toBeNull();
  });

  it("deletes nothing if auth_time is older than 5 minutes", async () => {
    const { uid } = await createClientWithData();
    const deleteAccount = createDeleteAccount({ revokeToken: jest.fn() });

    const response = deleteAccount.run({ data: REQUEST, auth: buildAuthData(uid, 301) });

    await expect(response).rejects.toHaveProperty("details.reason", "recent-sign-in-required");
    expect(await countUserDocuments(uid)).toBe(4);
  });

  it("submits an Apple authorization code once across repeated calls", async () => {
    const { uid } = await createClientWithData();
    const revokeToken = jest.fn();
    const deleteAccount = createDeleteAccount({ revokeToken });
    const request = { data: { appleAuthorizationCode: "code" }, auth: buildAuthData(uid, 0) };

    await deleteAccount.run(request);
    await deleteAccount.run(request);

    expect(revokeToken.mock.calls).toEqual([["code"]]);
  });

  it("deletes nothing if Apple rejects the authorization code", async () => {
    const client = await createClientWithData();

    const response = client.call("deleteAccount", {
      appleAuthorizationCode: EXPIRED_AUTHORIZATION_CODE,
    });

    await expect(response).rejects.toHaveProperty("code", "functions/internal");
    expect(await countUserDocuments(client.uid)).toBe(4);
  });
});
