import * as v from "valibot";

import {
  linkDiscarded,
  linkReceived,
  type LinkRequest,
  linkRequestChanged,
  noticeChanged,
} from "src/redux/account/accountSlice";
import { waitWithAuthTimeout } from "src/redux/account/authTimeout";
import type { AppThunk } from "src/redux/storeTypes";
import type { SignInCredential } from "src/services/auth/AuthClient";
import type { DocumentDefinition } from "src/services/database/documentStore";

const LINK_REQUEST_DOCUMENT: DocumentDefinition<LinkRequest> = {
  name: "emailLinkRequest",
  schema: v.object({ email: v.string(), purpose: v.picklist(["signIn", "reauthentication"]) }),
};

const USED_LINK_DOCUMENT: DocumentDefinition<string> = {
  name: "usedEmailLink",
  schema: v.string(),
};

export function loadLinkRequest(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const { value } = await database.documents.read(LINK_REQUEST_DOCUMENT);
    dispatch(linkRequestChanged(value ?? null));
  };
}

export function sendEmailLink(request: LinkRequest): AppThunk {
  return async (dispatch, _getState, { authClient, database }) => {
    await waitWithAuthTimeout(authClient.sendEmailLink(request.email));
    await database.documents.write(LINK_REQUEST_DOCUMENT, request);
    dispatch(linkRequestChanged(request));
    dispatch(linkDiscarded());
  };
}

export function cancelLinkRequest(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(linkRequestChanged(null));
    dispatch(linkDiscarded());
    await database.documents.remove(LINK_REQUEST_DOCUMENT);
  };
}

/** Call after `credential` was accepted. Any provider's credential ends the wait for a link. */
export function finishLinkRequest(credential: SignInCredential): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await dispatch(cancelLinkRequest());
    if (credential.provider === "email") {
      await database.documents.write(USED_LINK_DOCUMENT, credential.link);
    }
  };
}

/** Passes an email link to the screen that uses it. A link never replaces a signed-in user. */
export function receiveUrl(url: string): AppThunk {
  return async (dispatch, _getState, { authClient, database }) => {
    if (!authClient.isEmailLink(url)) {
      return;
    }
    const user = await authClient.getCurrentUser();
    const { value: request } = await database.documents.read(LINK_REQUEST_DOCUMENT);
    if (user === null || user.isAnonymous) {
      dispatch(linkReceived({ url, email: request?.email ?? null, purpose: "signIn" }));
    } else if (request?.purpose === "reauthentication") {
      dispatch(linkReceived({ url, ...request }));
    } else {
      dispatch(noticeChanged("alreadySignedIn"));
    }
  };
}

export function receiveInitialUrl(url: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    // Android repeats the launch URL when it restores the app from the list of recent apps.
    const { value: usedLink } = await database.documents.read(USED_LINK_DOCUMENT);
    if (url !== usedLink) {
      await dispatch(receiveUrl(url));
    }
  };
}
