import { noticeChanged } from "src/redux/account/accountSlice";
import { waitWithAuthTimeout } from "src/redux/account/authTimeout";
import { finishLinkRequest } from "src/redux/account/emailLinks";
import { unlockJournal } from "src/redux/journalLock/journalLockThunks";
import type { AppThunk } from "src/redux/storeTypes";
import type { SignInCredential } from "src/services/auth/AuthClient";
import type { IdentityProviders } from "src/services/identityProviders/IdentityProviders";

function replaceCurrentUser(credential: SignInCredential): AppThunk {
  return async (dispatch, _getState, { authClient }) => {
    await authClient.signIn(credential);
    dispatch(noticeChanged(null));
    await dispatch(finishLinkRequest(credential));
  };
}

/** Signing in uploads the journal, so it requires the unlock. The timeout excludes system sheets. */
function signIn(
  requestCredential: (providers: IdentityProviders) => Promise<SignInCredential | null>,
): AppThunk {
  return async (dispatch, _getState, { identityProviders }) => {
    if (!(await dispatch(unlockJournal()))) {
      return;
    }
    const credential = await requestCredential(identityProviders);
    if (credential) {
      await waitWithAuthTimeout(dispatch(replaceCurrentUser(credential)));
    }
  };
}

export function signInWithEmailLink(email: string, link: string): AppThunk {
  return signIn(() => Promise.resolve({ provider: "email", email, link }));
}

export function signInWithApple(): AppThunk {
  return signIn(async (providers) => {
    const authorization = await providers.requestAppleAuthorization();
    return authorization?.credential ?? null;
  });
}

export function signInWithGoogle(): AppThunk {
  return signIn((providers) => providers.requestGoogleCredential());
}
