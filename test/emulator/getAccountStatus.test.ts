import { adminAuth } from "test/emulator/support/admin";
import { createSignedInClient, createSignedOutClient } from "test/emulator/support/clients";

function getAccountStatus(uid) {
  return createSignedOutClient().call("getAccountStatus", { uid });
}

it("reports an existing account with no other field", async () => {
  const { uid } = await createSignedInClient();

  expect(await getAccountStatus(uid)).toEqual({ isDeleted: false });
});

it("does not report a disabled account as deleted", async () => {
  const { uid } = await createSignedInClient();
  await adminAuth.updateUser(uid, { disabled: true });

  expect(await getAccountStatus(uid)).toEqual({ isDeleted: false });
});

it("reports the deletion after which Firebase ends another device's session", async () => {
  const phone = await createSignedInClient();
  const tablet = await createSignedInClient(phone.email);
  await phone.call("deleteAccount", { appleAuthorizationCode: null });

  await Promise.allSettled([tablet.auth.currentUser.reload()]);

  expect(tablet.auth.currentUser).toBeNull();
  expect(await getAccountStatus(tablet.uid)).toEqual({ isDeleted: true });
});

it("rejects an email address as the uid", async () => {
  await expect(getAccountStatus("name@example.com")).rejects.toHaveProperty(
    "code",
    "functions/invalid-argument",
  );
});
