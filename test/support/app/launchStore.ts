import { createAppStore } from "src/app/createAppStore";
import { launchApp } from "src/redux/launch/launchApp";
import { createTestPhone, type TestPhoneOptions } from "test/support/phone/testPhone";

/** Launches the store without screens or listeners. */
export async function launchStore(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const { dispatch, getState } = createAppStore(phone);
  await dispatch(launchApp());
  return { phone, dispatch, getState };
}
