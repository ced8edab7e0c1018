import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { authUserChanged } from "src/redux/auth/authSlice";
import type { RootState } from "src/redux/rootReducer";

type LinkPurpose = "signIn" | "reauthentication";

export interface LinkRequest {
  email: string;
  purpose: LinkPurpose;
}

export interface ReceivedLink {
  url: string;
  /** Null if this device did not request the link. */
  email: string | null;
  purpose: LinkPurpose;
}

export type AccountNotice =
  "alreadySignedIn" | "accountDeleted" | "accountDeletedAndErased" | "eraseFailed" | "sessionEnded";

interface AccountState {
  /** The email link that this device requested and has not used. */
  linkRequest: LinkRequest | null;
  receivedLink: ReceivedLink | null;
  notice: AccountNotice | null;
}

const initialState: AccountState = { linkRequest: null, receivedLink: null, notice: null };

const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    linkRequestChanged(state, action: PayloadAction<LinkRequest | null>) {
      state.linkRequest = action.payload;
    },
    linkReceived(state, action: PayloadAction<ReceivedLink>) {
      state.receivedLink = action.payload;
    },
    linkDiscarded(state) {
      state.receivedLink = null;
    },
    noticeChanged(state, action: PayloadAction<AccountNotice | null>) {
      state.notice = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(authUserChanged, (state, action) => {
      if (action.payload === null && state.notice === "alreadySignedIn") {
        state.notice = null;
      }
    });
  },
});

export const accountReducer = accountSlice.reducer;
export const { linkDiscarded, linkReceived, linkRequestChanged, noticeChanged } =
  accountSlice.actions;

export const selectLinkRequest = (state: RootState): LinkRequest | null =>
  state.account.linkRequest;
export const selectReceivedLink = (state: RootState): ReceivedLink | null =>
  state.account.receivedLink;
export const selectAccountNotice = (state: RootState): AccountNotice | null => state.account.notice;
